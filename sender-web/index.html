<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#fff9f1" />
    <meta name="description" content="Share your screen with a Hallbeam display." />
    <link rel="icon" type="image/svg+xml" href="/favicon.svg" />
    <title>Hallbeam</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Turn on JavaScript to share your screen.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
