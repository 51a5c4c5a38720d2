import escapeHtml from 'escape-html';

import { inPages, type Label, qrOutline, sheet } from './label';

const style = `
@page { size: A4; margin: 0 }
* { box-sizing: border-box; margin: 0 }
body { font: 9pt/1.2 system-ui, sans-serif; color: #000; background: #fff }
section {
  display: grid; grid-template-columns: repeat(${sheet.columns}, ${sheet.labelWidth}mm);
  column-gap: ${sheet.columnGap}mm; padding: ${sheet.top}mm ${sheet.left}mm 0;
}
section + section { break-before: page }
figure {
  display: grid; grid-template: ${sheet.codeSize}mm auto / ${sheet.codeSize}mm minmax(0, 1fr);
  height: ${sheet.labelHeight}mm; padding: ${sheet.padding}mm; overflow-wrap: anywhere;
}
svg { width: 100%; height: 100% }
p { padding-top: 3mm; overflow: hidden }
strong { display: block; font-size: 12pt }
figcaption { grid-column: 1 / -1; padding-left: 3mm; font: bold 9pt/1.1 ui-monospace, monospace }
@media screen {
  section { grid-template-columns: repeat(auto-fill, ${sheet.labelWidth}mm); gap: 8mm; padding: 8mm 8mm 0 }
  figure { outline: 1px dashed #767676 }
}`;

function figure({ code, name, tag }: Label): string {
  const { path, modules } = qrOutline(tag, (x, y, length) => `M${x} ${y}h${length}v1h-${length}z`);
  return `<figure>
<svg viewBox="0 0 ${modules} ${modules}" shape-rendering="crispEdges" role="img" aria-label="QR code of ${escapeHtml(code)}"><path d="${path}"/></svg>
<p><strong>${escapeHtml(code)}</strong>${escapeHtml(name)}</p>
<figcaption>${escapeHtml(tag)}</figcaption>
</figure>`;
}

/** A whole page that needs no script, font or other file. */
export const labelSheetHtml = (labels: readonly Label[], title = 'Labels'): string => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${style}</style>
</head>
<body>
${inPages(labels)
  .map((page) => `<section>${page.map(figure).join('\n')}</section>`)
  .join('\n')}
</body>
</html>
`;
