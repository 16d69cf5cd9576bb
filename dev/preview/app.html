<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Textward</title>
    <link rel="stylesheet" href="./styles/app.css" />
  </head>
  <body>
    <div id="app"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
