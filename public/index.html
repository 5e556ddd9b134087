<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      body:not(:has(main))::before {
        content: 'Loading Postal Tracking…';
        position: fixed;
        inset: 45% 0 auto;
        text-align: center;
        font: 1rem sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Postal Tracking needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
