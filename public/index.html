<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta http-equiv="Content-Security-Policy" content="%CONTENT_SECURITY_POLICY%" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#EEF0FA" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0E1028" />
    <meta name="bundle-bytes" content="%BUNDLE_BYTES%" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app.webmanifest" />
    <link rel="icon" href="/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <script src="/start-storage.js" defer></script>
    <script src="/register-sw.js" async></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #eef0fa;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e1028;
        }
      }
      /*
 * The router hides a covered screen with `display: none`, under which a virtual list measures its rows as empty, draws
 * all of them and loses its place. This keeps the screen's layout, and spares the browser from painting it.
 */
      main [inert] {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      .long-list {
        flex: 1 1 0;
        overflow: hidden auto;
        /* The virtualizer keeps the place itself. */
        overflow-anchor: none;
        contain: strict;
      }
      .long-list-rows {
        display: grid;
      }
      .long-list-cell {
        display: flex;
        flex-direction: column;
      }
      [data-pressable]:active:not([aria-disabled]) {
        opacity: 0.65;
      }
      h1:focus {
        outline: none;
      }
      [data-drawn]::before {
        content: attr(data-drawn);
      }
    </style>
  </head>
  <body>
    <noscript>Creature Reference needs JavaScript. Turn it on for this site and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
