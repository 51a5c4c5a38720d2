/** Ink on white, whatever the app's own theme: the page is made to be printed. */
export const pdfStyles = `
@page { size: A4; margin: 14mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #14141c; font: 10pt/1.4 system-ui, -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
header { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; padding-bottom: 8pt; border-bottom: 2.5pt solid #00c96b; }
header strong { font-size: 14pt; }
h1 { margin: 0; font-size: 18pt; line-height: 1.2; }
h2, th, dt, .kind, .stamp { font-size: 8pt; font-weight: 700; letter-spacing: 0.04em; text-transform: uppercase; }
h2 { margin: 16pt 0 4pt; font-size: 9pt; color: #00703c; break-after: avoid; }
h1, td, dd, li { white-space: pre-line; }
p { margin: 2pt 0 0; }
dt, th, .kind, .muted, footer { color: #55555f; }
.lead { display: flex; justify-content: space-between; align-items: flex-start; gap: 16pt; margin-top: 14pt; }
.stamp { flex: none; padding: 3pt 9pt; border-radius: 12pt; background: #ececf0; }
.stamp.green { background: #d7f8e6; color: #00522c; }
.stamp.amber { background: #ffefcf; color: #6b4100; }
.stamp.blue { background: #dcf1ff; color: #00456b; }
.stamp.red { background: #ffe0e0; color: #8a1111; }
dl { display: flex; flex-wrap: wrap; gap: 8pt 16pt; margin: 12pt 0 0; }
h2 + dl { margin-top: 0; }
dl div { flex: 1 1 30%; break-inside: avoid; }
dd { margin: 0; }
.figures { gap: 8pt; }
.figures div { flex-basis: 20%; padding: 7pt 10pt; border-radius: 6pt; background: #f3f4f6; }
.figures dd { font-size: 15pt; font-weight: 800; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 4pt 6pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid #dcdce2; }
th { background: #f3f4f6; white-space: nowrap; }
.figure { text-align: right; font-variant-numeric: tabular-nums; }
.figure, .nowrap { width: 1%; white-space: pre; }
.total td { border-top: 1pt solid #14141c; border-bottom: 0; font-weight: 700; }
ul { margin: 0; padding-left: 14pt; }
.photos { display: grid; grid-template-columns: 1fr 1fr; gap: 8pt; }
figure { margin: 0; break-inside: avoid; }
figure img, figure p { display: block; width: 100%; margin: 0; border-radius: 6pt; background: #f3f4f6; }
figure img { height: 62mm; object-fit: contain; }
figure p { padding: 14pt; text-align: center; }
figcaption { margin-top: 2pt; font-size: 8pt; }
footer { margin-top: 20pt; padding-top: 6pt; border-top: 0.5pt solid #dcdce2; font-size: 8pt; }
`;
