<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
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

      /* A screen without a document of its own prints whole, without the menu or the screens below it. */
      @media print {
        html,
        :has([role="main"]),
        [role="main"],
        [role="main"] > div,
        [role="main"] > div > div:only-child {
          display: block !important;
          position: static !important;
          height: auto !important;
          overflow: visible !important;
          transform: none !important;
          background: none !important;
          print-color-adjust: exact;
        }
        #root [aria-hidden="true"]:has([role="main"]),
        #root :has([role="main"]) > :not([role="main"], :has([role="main"])) {
          display: none !important;
        }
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
