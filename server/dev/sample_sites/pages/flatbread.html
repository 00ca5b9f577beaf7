<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Yogurt Flatbreads | Nan's Notebook</title>
    <meta property="og:image" content="/flatbread.jpg" />
  </head>
  <body>
    <nav><a href="/">Home</a> <a href="/bread">Bread</a></nav>
    <article>
      <h1>Yogurt Flatbreads</h1>
      <p>We have made these on every camping trip since the children were small.</p>
      <p>Makes 6 flatbreads</p>
      <h2>What you need</h2>
      <ul>
        <li>250 g self-raising flour</li>
        <li>250 g plain yogurt</li>
        <li>½ tsp salt</li>
        <li>2 tbsp butter, melted</li>
      </ul>
      <h2>Method</h2>
      <p>Mix the flour, yogurt and salt to a soft dough and knead for a minute.</p>
      <p>Divide into six and roll each piece as thin as a coin.</p>
      <p>Cook in a dry, hot pan for 2 minutes a side, then brush with the butter.</p>
      <h2>More from the notebook</h2>
      <p>Next week: what to do with too many plums.</p>
    </article>
  </body>
</html>
