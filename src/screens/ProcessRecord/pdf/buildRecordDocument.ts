import dayjs from 'dayjs';
import Mustache from 'mustache';
import { METHOD_LABELS } from '../../../data/labels';
import { getLocalDate } from '../../../domain/calendar';
import type { DisplayFormat } from '../../../domain/format/displayFormat';
import {
  formatClockTime,
  formatFullDate,
} from '../../../domain/format/formatDates';
import { formatVolume } from '../../../domain/format/formatQuantities';
import type { LogEntry } from '../../../domain/log/logEntry';
import {
  COUNTING_EXPLANATION,
  describeRule,
  formatRuleRange,
  RECORD_DISCLAIMER,
  STANDARD_LABELS,
} from '../../../domain/processRecord/describeRule';
import { listFindings } from '../../../domain/processRecord/findings';
import {
  describeOmissions,
  selectPrintedLog,
} from '../../../domain/processRecord/printedLog';
import { buildProcessRecord } from '../../../domain/processRecord/processRecord';
import type { ProcessRule } from '../../../domain/processRecord/processRules';
import type { Project } from '../../../domain/project/project';
import type {
  HtmlDocument,
  PageLayout,
} from '../../../services/pdf/PdfRenderer';
import type { Timestamp } from '../../../types/compost';
import { getChartBand } from '../getChartBand';
import { buildChartView } from './buildChartView';
import { RECORD_TEMPLATE } from './recordTemplate';
import { buildDayRows, buildLogRows, buildRecipeRow } from './tableRows';

const A4_LAYOUT: PageLayout = { width: 595, height: 842, margin: 40 };
const LETTER_LAYOUT: PageLayout = { width: 612, height: 792, margin: 40 };

interface RecordDocumentOptions {
  project: Project;
  /** Oldest first. */
  entries: readonly LogEntry[];
  rule: ProcessRule;
  format: DisplayFormat;
  now: Timestamp;
}

function describeProject(project: Project, format: DisplayFormat): string {
  const { method, volumeL, startedAt, phaseChangedAt, finishedAt } = project;
  const formatEventDate = (time: Timestamp): string =>
    formatFullDate(getLocalDate(time), format);
  const textSegments = [
    `${METHOD_LABELS[method].name} compost`,
    volumeL && formatVolume(volumeL, format),
    `Started ${formatFullDate(startedAt, format)}`,
    phaseChangedAt && `Curing from ${formatEventDate(phaseChangedAt)}`,
    finishedAt && `Harvested ${formatEventDate(finishedAt)}`,
  ];
  return textSegments.filter(Boolean).join(' · ');
}

export function buildRecordDocument({
  project,
  entries,
  rule,
  format,
  now,
}: RecordDocumentOptions): HtmlDocument {
  const { recipe, startedAt } = project;
  const today = getLocalDate(now);
  const record = buildProcessRecord(entries, rule, recipe);
  const printedLog = selectPrintedLog(entries, record.days);
  const pageLayout = format.unitSystem === 'us' ? LETTER_LAYOUT : A4_LAYOUT;
  const html = Mustache.render(RECORD_TEMPLATE, {
    pageMargin: pageLayout.margin,
    projectName: project.name,
    projectDescription: describeProject(project, format),
    projectNote: project.note,
    printedAt: `${formatFullDate(today, format)}, ${formatClockTime(now, format)} (UTC${dayjs(now).format('Z')})`,
    ruleName: STANDARD_LABELS[rule.standard].name,
    ruleDescription: describeRule(rule, format),
    ruleRange: formatRuleRange(rule.temperatureRangeC, format),
    countingExplanation: COUNTING_EXPLANATION,
    disclaimer: RECORD_DISCLAIMER,
    findings: listFindings(record, format, (date) =>
      formatFullDate(date, format),
    ),
    chart: buildChartView(entries, startedAt, getChartBand(record), format),
    recipe: recipe && {
      name: recipe.name,
      rows: recipe.items.map((item) => buildRecipeRow(item, format)),
    },
    dayRows: buildDayRows(record, startedAt, format),
    logRows: buildLogRows(printedLog.entries, rule.temperatureRangeC, format),
    omissionNotice: describeOmissions(printedLog, format),
  });
  return { html, pageLayout };
}
