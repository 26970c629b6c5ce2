<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Prayer times, notices and school life from your mosque." />
    <meta name="theme-color" content="#312A9C" />
    <title>Riwaq</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
  </head>
  <body>
    <img id="splash" src="/logo.svg" alt="" width="84" height="84" />
    <noscript>Riwaq needs JavaScript. A mosque’s own public page works without it.</noscript>
    <div id="root"></div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
