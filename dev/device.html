<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lintel</title>
    <link rel="icon" href="./favicon.svg" />
    <link rel="stylesheet" href="./browser/device.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="camera-cutout"></div>
    <div class="home-bar"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
