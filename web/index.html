<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#93b5b3" />
    <title>Bible Reading Prayer</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
  </head>
  <body>
    <noscript>Bible Reading Prayer needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
