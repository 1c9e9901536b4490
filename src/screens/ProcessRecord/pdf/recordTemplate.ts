import { RECORD_STYLES } from './recordStyles';

const HEADER = `
<header>
  <p class="brand"><strong>Compost process record</strong> <span class="muted">Made with Tilth on {{printedAt}}</span></p>
  <h1><bdi>{{projectName}}</bdi></h1>
  <p>{{projectDescription}}</p>
</header>
<div class="fields"><span>Farm name</span> <span>Location</span></div>`;

const FINDINGS = `
<h2>Rule: {{ruleName}}</h2>
<p>{{ruleDescription}}</p>
<h2>What the log shows</h2>
<table class="findings">
  <col width="17%"><col width="14%"><col width="19%"><col>
  {{#findings}}
  <tr><th>{{title}}</th><td>{{value}}</td><td>{{comparison.label}}</td><td>{{detail}}</td></tr>
  {{/findings}}
</table>
<p class="muted">{{countingExplanation}}</p>`;

const CHART = `
<h2>Temperature</h2>
{{#chart}}
<svg viewBox="0 0 {{size.width}} {{size.height}}">
  <path class="band" d="M{{area.left}} {{band.top}}H{{area.right}}V{{band.bottom}}H{{area.left}}z"/>
  <path class="limit" d="M{{area.left}} {{band.bottom}}H{{area.right}}"/>
  {{#valueTicks}}
  <path class="grid" d="M{{x}} {{y}}H{{area.right}}"/>
  <text x="{{x}}" y="{{y}}" dx="-6" dy="3" text-anchor="end">{{label}}</text>
  {{/valueTicks}}
  {{#dayTicks}}<text x="{{x}}" y="{{y}}" text-anchor="middle">{{label}}</text>{{/dayTicks}}
  {{#series}}
  <path class="curve" d="{{path}}"/>
  {{#points}}<circle cx="{{x}}" cy="{{y}}" r="2"/>{{/points}}
  {{/series}}
  <path d="{{turnPath}}"/>
</svg>
{{/chart}}
<p class="muted">● reading, or average of probe points · ▲ turn · band: {{ruleRange}} · the line between readings is not measured</p>`;

const SIGNATURES = `
<h2>Review</h2>
<p>{{disclaimer}}</p>
<div class="fields"><span>Operator</span> <span>Signature</span> <span class="date">Date</span></div>
<div class="fields"><span>Reviewer</span> <span>Signature</span> <span class="date">Date</span></div>`;

const RECIPE = `
{{#recipe}}
<h2>Recipe: <bdi>{{name}}</bdi></h2>
<table>
  <col width="44%">
  <thead><tr><th>Ingredient</th><th>Mass</th><th>Carbon</th><th>Nitrogen</th><th>Moisture</th></tr></thead>
  {{#rows}}
  <tr><td><bdi>{{name}}</bdi></td><td>{{mass}}</td><td>{{carbon}}</td><td>{{nitrogen}}</td><td>{{moisture}}</td></tr>
  {{/rows}}
</table>
<p class="muted">Percentages are of the mass as weighed. ≈ marks a mass estimated from a volume.</p>
{{/recipe}}
{{^recipe}}<h2>Recipe</h2><p>No recipe is linked to this batch.</p>{{/recipe}}`;

const PROJECT_NOTE = `
{{#projectNote}}<h2>Batch note</h2><p class="note" dir="auto">{{projectNote}}</p>{{/projectNote}}`;

const DAYS = `
<h2>Day by day</h2>
<table>
  <col width="22%"><col width="8%"><col><col><col><col><col width="20%">
  <thead>
    <tr><td colspan="7" class="muted"><bdi>{{projectName}}</bdi></td></tr>
    <tr><th>Date</th><th>Day</th><th>Readings</th><th>Lowest</th><th>Highest</th><th>Turns</th><th>{{ruleRange}}</th></tr>
  </thead>
  {{#dayRows}}
  <tr><td>{{date}}</td><td>{{dayIndex}}</td><td>{{readingCount}}</td><td>{{lowest}}</td><td>{{highest}}</td><td>{{turnCount}}</td><td class="{{status}}">{{statusLabel}}</td></tr>
  {{/dayRows}}
</table>`;

const LOG = `
<h2>Log</h2>
<p class="muted">Dates and times are in the phone’s time zone. Entries can be backdated, imported and edited in Tilth.</p>
{{#omissionNotice}}<p><strong>{{omissionNotice}}</strong></p>{{/omissionNotice}}
{{#logRows.length}}
<table>
  <col width="17%"><col width="9%"><col width="21%"><col width="16%"><col width="14%"><col>
  <thead>
    <tr><td colspan="6" class="muted"><bdi>{{projectName}}</bdi></td></tr>
    <tr><th>Date</th><th>Time</th><th>Entry</th><th>Probe points</th><th>{{ruleRange}}</th><th>Note</th></tr>
  </thead>
  {{#logRows}}
  <tr><td>{{date}}</td><td>{{time}}</td><td>{{title}}</td><td>{{probePoints}}</td><td class="{{status}}">{{statusLabel}}</td><td class="note" dir="auto">{{note}}</td></tr>
  {{/logRows}}
</table>
{{/logRows.length}}`;

/** Mustache escapes every `{{value}}`. Never add an unescaped `{{{value}}}`. */
export const RECORD_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>Process record: {{projectName}}</title>
  <style>${RECORD_STYLES}</style>
</head>
<body>
  ${HEADER}
  <section>${FINDINGS}</section>
  <section>${CHART}</section>
  <section>${SIGNATURES}</section>
  <div class="details"><section>${RECIPE}</section>${PROJECT_NOTE}${DAYS}${LOG}</div>
</body>
</html>`;
