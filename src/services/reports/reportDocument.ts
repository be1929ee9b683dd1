import { INKS } from '../../../domain/paper';
import type { Child } from '../../../domain/records/child';
import type { DiaryEvent, EventType } from '../../../domain/records/event';
import type { Report } from '../../../domain/records/report';
import { dayOf } from '../../../domain/time/calendar';
import { countOf, startDayOf, type DaySummary } from '../../../domain/totals/days';
import type { LinksById } from '../../db/reactions';
import { ageText, dayText, durationText } from '../../i18n/dates';
import { describeEvent, eventTimeText, type UnitChoice } from '../../i18n/describeEvent';
import type words from '../../i18n/en/reports';
import { t } from '../../i18n/i18n';
import { volumeText } from '../../i18n/measures';
import { currentRegion, type Region } from '../../i18n/region';
import { datesText, typesText } from '../../i18n/reportText';
import { html } from '../documents/html';
import type { PaperDocument } from '../documents/paperDocument';

export interface ReportContent {
  report: Pick<Report, 'from' | 'to' | 'types'>;
  child: Child;
  days: DaySummary[];
  entries: DiaryEvent[];
  links: LinksById;
}

const CSS = `
  h1 { font-size: 18pt; }
  h2 { font-size: 12pt; margin: 16pt 0 4pt; }
  .dates { font-size: 12pt; margin-bottom: 8pt; }
  .aside { color: ${INKS.grey}; font-size: 8.5pt; }
  .facts th { width: 64pt; padding: 1.5pt 0; color: ${INKS.grey}; font-weight: normal; }
  .facts td { padding: 1.5pt 0; }
  .allergens, .symptom { color: ${INKS.red}; font-weight: bold; }
  .grid { font-size: 9pt; }
  .grid th { padding: 3pt 4pt; border-bottom: 1pt solid ${INKS.black}; }
  .grid td { padding: 2pt 4pt; }
  .grid .opens td { border-top: 0.5pt solid ${INKS.rule}; }
  .grid .figure { text-align: right; }
  .grid .again { color: ${INKS.grey}; }
  .entries .opens .date { font-weight: bold; }
  .note { font-style: italic; white-space: pre-wrap; }
`;

interface Column {
  name: keyof typeof words.pdf.column;
  type: EventType;
  /** Without it, the column counts the day's entries of its type. */
  text?: (day: DaySummary, units: UnitChoice) => string;
}

const COLUMNS: Column[] = [
  { name: 'formula', type: 'bottle', text: (day, { volumeUnit }) => volumeText(day.formulaMl, volumeUnit) },
  { name: 'sleep', type: 'sleep', text: (day) => durationText(day.sleepMs) },
  { name: 'bottles', type: 'bottle' },
  { name: 'meals', type: 'meal' },
  { name: 'diapers', type: 'diaper' },
  { name: 'symptoms', type: 'symptom' },
];

function factsTable({ child, report }: ReportContent, now: number, region: Region) {
  const { birthDate, allergens, formulaName } = child;
  const fact = (label: string, value?: string, look = '') =>
    value &&
    html`<tr>
      <th>${label}</th>
      <td class="${look}">${value}</td>
    </tr>`;
  const born =
    birthDate &&
    (birthDate > report.to
      ? dayText(birthDate)
      : t('reports:pdf.bornOn', {
          day: dayText(birthDate),
          age: ageText(birthDate, report.to),
          end: dayText(report.to),
        }));
  return html`<table class="facts">
    ${fact(t('reports:pdf.born'), born)}
    ${fact(t('reports:pdf.allergens'), allergens.join(', ') || t('reports:pdf.noAllergens'), allergens[0] && 'allergens')}
    ${fact(t('reports:pdf.formula'), formulaName)} ${fact(t('reports:pdf.includes'), typesText(report.types))}
    ${fact(t('reports:pdf.made'), t('reports:pdf.madeOn', { day: dayText(dayOf(now, region.zone)) }))}
  </table>`;
}

function totalsTable({ report, days }: ReportContent, units: UnitChoice, region: Region) {
  const columns = COLUMNS.filter(({ type }) => report.types.includes(type));
  if (columns.length === 0) return null;
  const cells = (day: DaySummary) =>
    day.logged
      ? columns.map(({ type, text }) => html`<td class="figure">${text?.(day, units) ?? countOf(day, type)}</td>`)
      : html`<td class="figure again" colspan="${columns.length}">${t('reports:pdf.noEntries')}</td>`;
  return html`<h2>${t('reports:pdf.totals')}</h2>
    <table class="grid">
      <thead>
        <tr>
          <th>${t('reports:pdf.date')}</th>
          ${columns.map(({ name }) => html`<th class="figure">${t(`reports:pdf.column.${name}`)}</th>`)}
        </tr>
      </thead>
      ${days.map(
        (day) =>
          html`<tr class="opens">
            <td>${dayText(day.day, 'weekday', region)}</td>
            ${cells(day)}
          </tr>`,
      )}
    </table>
    <p class="aside">${t('reports:pdf.totalsNote')}</p>`;
}

/** Every row has its date, so that a page can be read by itself. */
function entriesTable({ entries, links }: ReportContent, units: UnitChoice, region: Region) {
  const days = entries.map(startDayOf);
  const rows = entries.map((event, index) => {
    const { title, figure, summary, ties } = describeEvent(event, units, links[event.id]);
    const opens = days[index] !== days[index - 1];
    const photos = event.photoIds.length > 0 && t('events:photos', { count: event.photoIds.length });
    return html`<tr class="${opens && 'opens'}">
      <td class="${opens ? 'date' : 'again'}">${dayText(startDayOf(event), 'weekday', region)}</td>
      <td>${eventTimeText(event, undefined, region)}</td>
      <td class="${event.type}">${title}</td>
      <td>
        ${[figure, summary, photos].filter(Boolean).join(' · ')} ${ties.map((tie) => html`<div>${tie}</div>`)}
        ${event.note && html`<div class="note" dir="auto">${event.note}</div>`}
      </td>
    </tr>`;
  });
  return html`<table class="grid entries">
    <thead>
      <tr>
        <th style="width: 14%">${t('reports:pdf.date')}</th>
        <th style="width: 21%">${t('reports:pdf.time')}</th>
        <th style="width: 11%">${t('reports:pdf.type')}</th>
        <th>${t('reports:pdf.details')}</th>
      </tr>
    </thead>
    ${rows}
  </table>`;
}

export function reportDocument(content: ReportContent, units: UnitChoice, now: number): PaperDocument {
  const region = currentRegion();
  const title = t('reports:pdf.title', { name: content.child.name });
  const body = html`<h1>${title}</h1>
    <p class="dates">${datesText(content.report)}</p>
    ${factsTable(content, now, region)} ${totalsTable(content, units, region)}
    <h2>${t('reports:pdf.entries')}</h2>
    ${content.entries.length > 0 ? entriesTable(content, units, region) : html`<p>${t('reports:pdf.noEntries')}</p>`}`;
  return { title, paper: region.paper, css: CSS, body };
}
