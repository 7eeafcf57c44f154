<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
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
        overflow: hidden;
        /* Korean breaks between words, as it does on the phones. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* Text lays out as on the phones, where it shrinks only when told to. */
      :where([dir='auto']) {
        flex-shrink: 0;
        min-width: 0;
      }
      input,
      select {
        font-size: 1rem !important;
      }
      [role='dialog']:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
