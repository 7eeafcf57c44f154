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
      /* Until the script has drawn something. It waits a moment, so that a quick launch shows none. */
      #root:empty::before {
        content: '';
        width: 40px;
        height: 40px;
        margin: auto;
        border: 4px solid transparent;
        border-radius: 50%;
        animation: waiting 1s linear 0.5s infinite;
      }
      @keyframes waiting {
        from,
        to {
          border-top-color: #db0f6e;
        }
        to {
          transform: rotate(1turn);
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
