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
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="announcements" aria-live="polite"></div>
    <template id="elsewhere">
      <main class="system elsewhere">
        <h1>Fernfold is open in another tab</h1>
        <p>Carry on there, or close that tab and the app will open here.</p>
      </main>
    </template>
  </body>
</html>
