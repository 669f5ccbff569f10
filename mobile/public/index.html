<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      /* The root element that react-native-web expects. */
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

      /* Shown while the script and the fonts load, until the app draws a screen. */
      #splash {
        position: fixed;
        inset: 0;
        z-index: -1;
        display: grid;
        place-content: center;
        gap: 8px;
        background: #0b2253;
        color: #ffffff;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      #splash strong {
        font-size: 28px;
      }
      #root:has([role]) + #splash {
        display: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash" role="status">
      <strong>Townkeep</strong>
      Loading…
      <noscript>Turn on JavaScript to use Townkeep.</noscript>
    </div>
  </body>
</html>
