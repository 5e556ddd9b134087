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
      /* A change within a screen is then laid out without the fifteen boxes of the navigators around it. */
      #root main {
        position: absolute;
        inset: 0;
        contain: size layout;
      }
      /* For Plain.web.tsx. :where lets any style of the app's override these. */
      :where(.plain-view, .plain-text) {
        box-sizing: border-box;
        min-width: 0;
        border: 0 solid;
      }
      :where(.plain-view) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        min-height: 0;
      }
      :where(.plain-text) {
        display: inline;
        text-align: start;
        unicode-bidi: plaintext;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.plain-button) {
        padding: 0;
        background: none;
        outline-offset: 4px;
        cursor: pointer;
        touch-action: manipulation;
      }
      .plain-button[data-pressed='true'] {
        opacity: 0.6;
      }
    </style>
  </head>
  <body>
    <noscript>Postal Tracking needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
