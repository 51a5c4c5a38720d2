<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <title>Millwright</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #07070f;
        color: #fff;
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #ffffff38 transparent;
      }
      /* The bases of src/components/dom-props.ts. Within :where(), any of a component's own styles wins. */
      :where(.box, .glyphs) {
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
      }
      :where(.box) {
        position: relative;
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      :where(.glyphs) {
        display: inline;
        max-width: 100%;
        font:
          14px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.one-line, .clamped) {
        overflow: hidden;
        text-overflow: ellipsis;
      }
      :where(.one-line) {
        white-space: nowrap;
      }
      :where(.clamped) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        overflow: clip;
      }
      .touchable {
        cursor: pointer;
        touch-action: manipulation;
      }
      .touchable:active {
        opacity: 0.6;
      }
      .touchable:disabled {
        cursor: default;
        opacity: 0.45;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid #fff;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Millwright needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
