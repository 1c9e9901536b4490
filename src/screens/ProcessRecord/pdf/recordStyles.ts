import { lightPalette as palette } from '../../../theme/palettes';

/** Part of the Mustache template. No meaning depends on a colour. */
export const RECORD_STYLES = `
@page {
  margin: {{pageMargin}}pt;
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt sans-serif; }
}
html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { margin: 0; font: 9pt/1.35 system-ui, sans-serif; color: ${palette.bodyText}; }
header { padding-bottom: 6pt; border-bottom: 1.5pt solid ${palette.primaryAction}; }
h1, h2 { font-family: Georgia, serif; page-break-after: avoid; }
h1 { margin: 2pt 0; font-size: 20pt; line-height: 1.2; }
h2 { margin: 12pt 0 3pt; font-size: 12pt; }
h1, h2, p, td { overflow-wrap: break-word; }
p { margin: 2pt 0; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr, section { page-break-inside: avoid; }
th, td { padding: 2pt 4pt; border-bottom: 0.5pt solid ${palette.cardBorder}; text-align: start; vertical-align: top; }
thead th { border-bottom-color: ${palette.bodyText}; }
.brand { display: flex; justify-content: space-between; }
.brand strong { color: ${palette.primaryAction}; }
.muted { color: ${palette.mutedText}; }
.note { white-space: pre-wrap; }
.findings th, .findings td { padding: 4pt; }
.details table { font-size: 8pt; }
.inRange { background: ${palette.statusOkSurface}; font-weight: 600; }
.fields { display: flex; gap: 12pt; margin-top: 30pt; }
.fields span { flex: 2; padding-top: 2pt; border-top: 0.5pt solid; font-size: 8pt; }
.fields .date { flex: 1; }
svg { display: block; width: 100%; fill: ${palette.bodyText}; font-size: 10px; }
.band { fill: ${palette.targetBand}; }
.grid { stroke: ${palette.mutedText}; stroke-width: 0.5; stroke-dasharray: 1 4; }
.limit { stroke: ${palette.statusOk}; }
.curve { fill: none; stroke: ${palette.primaryAction}; stroke-width: 1.5; }
circle { fill: ${palette.primaryAction}; }
`;
