<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kircha</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* What shows until the script has run, in the colours of theme.js. */
      @font-face {
        font-family: Launch-Ethiopic;
        src: local("Noto Sans Ethiopic"), url("Ethiopic-Regular.ttf");
        font-display: swap;
        unicode-range: U+1200-139F;
      }
      #launch {
        position: fixed;
        inset: 0;
        z-index: 1;
        overflow: auto;
        padding: 0 max(20px, 50% - 260px);
        background: #f9fafb;
        color: #111827;
        font:
          14px/20px sans-serif,
          Launch-Ethiopic;
      }
      #launch header {
        display: flex;
        align-items: center;
        gap: 8px;
        height: 60px;
        margin-bottom: 8px;
        font-size: 18px;
        font-weight: 600;
      }
      #launch header img {
        border-radius: 7px;
      }
      #launch article {
        padding: 16px;
        border: 1px solid #f3f4f6;
        border-radius: 16px;
        background: #ffffff;
        box-shadow: 0 2px 8px rgba(17, 24, 39, 0.05);
      }
      #launch h1 {
        margin: 2px 0 12px;
        font-size: 22px;
        line-height: 30px;
        overflow-wrap: anywhere;
      }
      #launch dl {
        display: grid;
        grid-template-columns: 1fr fit-content(62%);
        gap: 10px 12px;
        margin: 0;
      }
      #launch p,
      #launch dt {
        margin: 0;
        color: #666d7b;
      }
      #launch dd {
        margin: 0;
        font-weight: 600;
        text-align: right;
      }
      /* Not a <progress>, whose drawing would take time from the script on a slow phone. */
      #launch [role="progressbar"] {
        width: 64px;
        height: 4px;
        margin: 32px auto;
        border-radius: 2px;
        background: #10b981;
        animation: waiting 0.8s infinite alternate;
      }
      @keyframes waiting {
        to {
          opacity: 0.2;
        }
      }
    </style>
  </head>
  <body>
    <div id="launch">
      <header><img src="/icon-192.png" width="32" height="32" alt="" />Kircha</header>
      <!-- invitation -->
      <div role="progressbar" aria-label="Kircha"></div>
      <noscript>Kircha needs JavaScript. ቅርጫ ጃቫስክሪፕት ያስፈልገዋል።</noscript>
    </div>
    <div id="root"></div>
  </body>
</html>
