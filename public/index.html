<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- The build puts the content security policy here. The development server could not run under it. -->
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F5F4EE" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#101412" media="(prefers-color-scheme: dark)" />
    <title>Food Cost Tracker</title>
    <link rel="icon" href="/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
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
        background: #f5f4ee;
      }
      #root {
        display: flex;
      }
      /* Drawn on the edge, where a scrolling list cannot cut it off. */
      :focus-visible {
        outline: 2px solid CanvasText;
        outline-offset: -1px;
      }
      /* A title takes the focus only to show a screen reader where a screen starts. */
      [tabindex='-1']:focus {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #101412;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Food Cost Tracker needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
