<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dogear preview</title>
    <link rel="icon" href="../../assets/icon/icon.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./controlPanel.css" />
  </head>
  <body>
    <iframe id="phone" title="Dogear" src="./phone.html" allow="clipboard-read"></iframe>
    <aside>
      <h1>Dogear preview</h1>
      <p>The phone app on browser stand-ins, against the dev API.</p>

      <h2>Sign in</h2>
      <button id="demo-sign-in" type="button">Sign in to the demo account</button>
      <form id="code-form">
        <input
          name="email"
          type="email"
          required
          aria-label="Email address"
          placeholder="Email address"
        />
        <button>Read its code</button>
      </form>

      <h2>Share to the app</h2>
      <form id="share-form">
        <input
          name="text"
          required
          list="sample-links"
          aria-label="Link or text"
          placeholder="Pick a sample link, or type"
        />
        <button>Share</button>
      </form>
      <datalist id="sample-links">
        <option value="https://kitchen.example/lemon-loaf">A recipe page</option>
        <option value="https://notebook.example/flatbread">A page without markup</option>
        <option value="https://vm.tiktok.com/ZMdogear/">A TikTok post</option>
        <option value="https://www.instagram.com/reel/DogearSample/">An Instagram post</option>
        <option value="https://guarded.example/pea-risotto">A site that blocks the server</option>
        <option value="https://journal.example/market">A page with no recipe</option>
      </datalist>

      <h2>Device</h2>
      <label><input id="offline" type="checkbox" /> Offline</label>
      <label><input id="permissions-denied" type="checkbox" /> Deny permissions</label>
      <output id="message"></output>
    </aside>
    <script type="module" src="./controlPanel.ts"></script>
  </body>
</html>
