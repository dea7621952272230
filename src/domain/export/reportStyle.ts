// Black and grey only, in the system's fonts, which cover every script.
// The page's size and margins are the printer's: iOS would add any set here to its own.
export const REPORT_STYLE = `
@page { @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif } }
* { box-sizing: border-box; margin: 0 }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact }
body { font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #000; background: #fff; padding: 0 1pt; overflow-wrap: break-word }
h1 { font-size: 22pt; margin: 10pt 0 2pt }
h2 { font-size: 13pt; margin-bottom: 5pt; padding-bottom: 2pt; border-bottom: 1.5pt solid }
h3, .caption th { font-size: 9.5pt }
h2, h3, thead { page-break-after: avoid }
section { margin-bottom: 16pt }
section:last-of-type { margin-bottom: 0 }
p, td, dd { white-space: pre-line }
.notice { font-weight: bold; margin: 6pt 0; padding: 2pt 7pt; border-left: 3pt solid }
.remark { color: #333; font-size: 9pt; margin: 4pt 0; page-break-before: avoid }
.passage { margin: 8pt 0 2pt }
.details { display: flex; flex-wrap: wrap }
.details div { max-width: 100%; margin: 0 16pt 3pt 0 }
.details dt { color: #333; font-size: 8pt }
.groups { display: flex; justify-content: space-between; margin-top: 4pt }
.group { width: 49%; padding: 5pt 8pt; border: 0.75pt solid; border-radius: 3pt }
.doubtful { border-style: dashed; margin-left: auto }
.group div { display: flex; justify-content: space-between }
.group dt { min-width: 0 }
.group dd { font-weight: bold; padding-left: 8pt; white-space: nowrap }
.together, .groups, tr, thead { page-break-inside: avoid }
table { width: 100%; border-spacing: 0; font-size: 9pt }
thead { display: table-header-group }
th, td { padding: 3pt 5pt; text-align: left; vertical-align: top }
.caption th { padding: 8pt 0 3pt; word-break: break-word }
.columns th { font-size: 8pt; vertical-align: bottom; background: #eee; border-bottom: 0.75pt solid }
td { border-bottom: 0.5pt solid #aaa }
td.words { word-break: break-word }
.day { padding-left: 10pt }
.amount { text-align: right }
`;
