<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #0b0f13;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      /* A covered screen keeps its layout. Without a box, a list measures nothing and loses its place. */
      #root [aria-hidden='true']:is([style*='display: none'], [style*='contain: strict']) {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      :focus-visible {
        outline: 2px solid #e4e7e7;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      // The first read loads the whole record, and can do so while the app is still downloading.
      void localStorage.length;
    </script>
  </body>
</html>
