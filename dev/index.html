<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Fernfold</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="announcements" aria-live="polite"></div>
  </body>
</html>
