<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>A Morning at the Market | Slow Saturdays</title>
    <meta property="og:image" content="/market.jpg" />
  </head>
  <body>
    <h1>A Morning at the Market</h1>
    <p>The stalls open at seven, and by nine the best of everything has gone.</p>
    <p>We came home with far more than we could carry, and no plan for any of it.</p>
  </body>
</html>
