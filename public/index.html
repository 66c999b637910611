<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(white, black);
        -webkit-tap-highlight-color: transparent;
        -webkit-text-size-adjust: 100%;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        max-width: 480px;
        margin: auto;
      }
      /* The tabs behind the one showing need not be painted. */
      [inert] {
        content-visibility: hidden;
      }
    </style>
    <script>
      // Before the first paint, so that the wrong theme never flashes.
      document.documentElement.style.colorScheme =
        /"theme":"(light|dark)"/.exec(localStorage.getItem("phone/settings"))?.[1] ?? "";
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
