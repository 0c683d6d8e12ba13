<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#14162D" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #14162d;
        color: #f5f5f7;
        font-family: system-ui, sans-serif;
      }
      #root {
        display: flex;
      }
      [data-picture-text]::after {
        content: attr(data-picture-text);
      }
      /* Light inside dark, so that the ring shows on the ground and on a picture card. */
      :focus-visible:not(input, textarea) {
        outline: 3px solid #f5f5f7;
        outline-offset: 2px;
        box-shadow: 0 0 0 7px #14162d;
      }
      /* A text field counts as keyboard-focused after a tap too, so its ring is quieter. */
      :where(input:focus-visible, textarea:focus-visible) {
        outline: 2px solid #a99bff;
        outline-offset: -2px;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Turn it on in the browser's settings.</noscript>
    <div id="root"></div>
  </body>
</html>
