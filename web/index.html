<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The theme's backgrounds, so that the page does not flash while the app loads. */
      html {
        background: light-dark(#f9f9f9, #000000);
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
      }
      /* On a desktop the app is a column as wide as a large phone. */
      @media (min-width: 600px) {
        html {
          background: light-dark(#e7e7ec, #1c1c1e);
        }
        #root {
          width: 430px;
          margin: auto;
          overflow: clip;
          box-shadow: 0 0 0 1px light-dark(#e0e0e0, #38383a);
        }
      }
      /* Focus would scroll a sheet's frame while the sheet slides in, and leave it there. */
      [role='dialog'] > div {
        overflow: clip !important;
      }
      /* The caret shows its focus; a ring would go round only a part of the search card. */
      [role='searchbox'] {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Sheaf needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
