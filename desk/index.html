<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Bid Checker</title>
    <link rel="icon" href="/assets/mark.svg">
  </head>
  <body>
    <noscript>Bid Checker needs JavaScript.</noscript>
    <!-- A browser's translation would send the bid's text to its maker. -->
    <div id="root" translate="no"></div>
    <script type="module" src="/index.tsx"></script>
  </body>
</html>
