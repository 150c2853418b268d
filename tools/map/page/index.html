<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light only" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' file:; img-src 'self' file: data:"
    />
    <link rel="stylesheet" href="page.css" />
    <title>Haulnote</title>
  </head>
  <body>
    <div id="map"></div>
    <script src="page.js"></script>
  </body>
</html>
