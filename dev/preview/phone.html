<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dogear</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./phone.css" />
  </head>
  <body>
    <main id="root"></main>
    <div id="status-bar" aria-hidden="true">9:41</div>
    <script type="module" src="./phone.tsx"></script>
  </body>
</html>
