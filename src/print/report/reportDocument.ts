import type { IconName } from '@/constants/icons';
import { formatDateRange, formatLocalDate } from '@/domain/dates';
import { getBalance } from '@/domain/points';
import type { ReportContent } from '@/domain/reportContent';
import { STATS_RANGES } from '@/domain/statsRange';
import type { PrintDocument } from '@/services/print/types';
import { LIGHT_ACCENTS } from '@/theme/accents';
import { LIGHT_COLORS } from '@/theme/colors';

import type { PrintAssets } from '../assets';
import { buildDocument } from '../document';
import { renderAvatar, renderIcon, renderImage } from '../elements';
import { renderFittedText } from '../fittedText';
import { html, type Html } from '../html';
import { getPageFormat, type PaperSize } from '../paper';
import { renderSections } from './reportSections';
import { REPORT_STYLES } from './reportStyles';

const AVATAR_SIZE = 128;
const MAX_NOTE_LINE_COUNT = 16;
const GREETING_BOX = { width: 520, height: 60, maxFontSize: 48 };

const METRIC_STYLES = {
  earned: { icon: 'star', color: LIGHT_COLORS.onPointsContainer, fill: LIGHT_COLORS.pointsContainer },
  total: { icon: 'trophy', color: LIGHT_ACCENTS.purple.strong, fill: LIGHT_ACCENTS.purple.tint },
  spent: { icon: 'gift', color: LIGHT_ACCENTS.purple.strong, fill: LIGHT_ACCENTS.purple.tint },
  balance: { icon: 'wallet', color: LIGHT_COLORS.primary, fill: LIGHT_COLORS.primaryContainer },
} satisfies Record<string, { icon: IconName; color: string; fill: string }>;

interface ReportDocumentOptions {
  title: string;
  contents: ReportContent[];
  teacherName: string;
  today: string;
  paperSize: PaperSize;
  assets: PrintAssets;
}

function renderMetric(kind: keyof typeof METRIC_STYLES, label: string, value: number): Html {
  const { icon, color, fill } = METRIC_STYLES[kind];
  return html`<div class="metric">
    <div class="metric-icon" style="background: ${fill}">${renderIcon(icon, color)}</div>
    <div>
      <div class="number metric-value">${value}</div>
      <div class="secondary">${label}</div>
    </div>
  </div>`;
}

/** The first figure is always the sum of the charts beneath it. */
function renderMetrics({ student, range, points }: ReportContent): Html {
  const earnedMetrics =
    range === 'all-time'
      ? [renderMetric('earned', 'Points earned', points), renderMetric('spent', 'Spent', student.spentPoints)]
      : [
          renderMetric('earned', STATS_RANGES[range].label, points),
          renderMetric('total', 'Earned so far', student.earnedPoints),
        ];
  return html`<div class="metrics">
    ${earnedMetrics}${renderMetric('balance', 'Left to spend', getBalance(student))}
  </div>`;
}

function renderGreeting({ student, classAndGroup, behaviourTotals: [topBehaviour] }: ReportContent): Html {
  const greeting = `${topBehaviour ? 'Well done' : 'Hello'}, ${student.nickname}!`;
  const praise = topBehaviour
    ? html`You shine at <b>${topBehaviour.behaviour.name}</b>.`
    : 'We’re glad you’re in our class.';
  return html`<div class="greeting">
    ${renderAvatar(student.avatarId, AVATAR_SIZE)}
    <div>
      <h1>${renderFittedText(greeting, GREETING_BOX)}</h1>
      <p class="praise">${praise}</p>
      <p class="secondary">${classAndGroup}</p>
    </div>
  </div>`;
}

function renderPage(content: ReportContent, { teacherName, today }: ReportDocumentOptions): Html {
  return html`<header>
      <b class="brand">${renderImage('logo')}Tallywood</b>
      <span class="secondary">Student report · ${formatDateRange(content.chart.dateRange)}</span>
    </header>
    ${renderGreeting(content)} ${renderMetrics(content)}
    <div class="sections">${renderSections(content)}</div>
    <section class="note">
      <h2>A note from your teacher</h2>
      <div class="note-lines">${Array.from({ length: MAX_NOTE_LINE_COUNT }, () => html`<hr />`)}</div>
    </section>
    <div class="scenery">${renderImage('treeline')}</div>
    <footer class="secondary">
      <span>${teacherName}</span>
      <span>Printed ${formatLocalDate(today, 'EEEE d MMMM yyyy')}</span>
    </footer>`;
}

/** One page for each report. Pages carry no number, since each goes to a different family. */
export function buildReportDocument(options: ReportDocumentOptions): PrintDocument {
  const { title, contents, paperSize, assets } = options;
  return buildDocument({
    title,
    format: getPageFormat(paperSize, 'portrait'),
    assets,
    styles: REPORT_STYLES,
    pages: contents.map((content) => renderPage(content, options)),
  });
}
