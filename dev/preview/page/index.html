<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Scanline Scout</title>
    <link rel="icon" href="/preview/images/logo.svg" />
    <link rel="stylesheet" href="/preview/fonts.css" />
    <link rel="stylesheet" href="/preview/leaflet/leaflet.css" />
    <link rel="stylesheet" href="/preview/page.css" />
    <script type="importmap">
      { "imports": { "react-native": "/preview/bundle/react-native-web.js" } }
    </script>
    <script type="module" src="/preview/page.js"></script>
  </head>
  <body>
    <template id="app-layout">
      <aside class="notice">Browser preview with sample data</aside>
      <div id="root"></div>
    </template>
    <template id="framed-layout">
      <main class="stage">
        <section>
          <h1>Scanline Scout</h1>
          <p>The phone app, running in your browser.</p>
          <p>
            Every listing, photo and collector here is sample data. The test logins are in the
            terminal, where mail from the app also arrives.
          </p>
        </section>
        <iframe class="phone" title="Scanline Scout on a phone"></iframe>
      </main>
    </template>
  </body>
</html>
