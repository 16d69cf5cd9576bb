<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Textward preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./styles/page.css" />
  </head>
  <body>
    <main class="phone" aria-label="Phone">
      <div class="phone-screen" data-testid="phone-screen">
        <!-- The frame gives the app its own window, so dimensions and modals match the phone. -->
        <iframe src="./app.html" title="Textward"></iframe>
        <div id="system-ui">
          <p class="system-overlay hint">Starting the phone…</p>
        </div>
      </div>
    </main>
    <aside id="panel" aria-label="Phone controls"></aside>
  </body>
</html>
