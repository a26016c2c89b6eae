<!doctype html>
<html lang="en-CA">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1D1283" />
    <title>Community News</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="icon" href="/app/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      @font-face {
        font-family: "BC Sans";
        src: url(/app/fonts/BCSans-Regular.woff2);
        font-display: swap;
      }
      @font-face {
        font-family: "BC Sans";
        font-weight: 700;
        src: url(/app/fonts/BCSans-Bold.woff2);
        font-display: swap;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: linear-gradient(#1d1283 68px, #f9fafb 68px);
      }
      #root {
        display: flex;
      }
      /* Grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      /* Two tones, so that the ring shows on white and on indigo. */
      :focus-visible {
        outline: 3px solid #1f2937 !important;
        outline-offset: 1px;
        box-shadow: 0 0 0 6px #fff !important;
      }
      /* Scrolling regions and tabs touch the screen's edge, which would hide a ring outside them. */
      div:not([role]):focus-visible,
      nav :focus-visible {
        outline-offset: -3px;
        box-shadow: none !important;
      }
      /* A heading takes the focus only so that reading starts there. */
      h1:focus-visible {
        outline: none !important;
        box-shadow: none !important;
      }
    </style>
  </head>
  <body>
    <noscript
      >This app needs JavaScript. <a href="/public">Read the public news without it.</a></noscript
    >
    <div id="root"></div>
  </body>
</html>
