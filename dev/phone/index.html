<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light only" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
    <title>Haulnote</title>
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Phone controls"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
