import { getCatalogueIcon, type CatalogueIcon } from '@/constants/icons';
import { formatShortDate } from '@/domain/dates';
import { getUpcomingDayLabels, type PointsChart } from '@/domain/pointsChart';
import type { ReportContent, ReportEntry } from '@/domain/reportContent';
import { sumPoints, type BehaviourTotal } from '@/domain/stats';
import { LIGHT_ACCENTS } from '@/theme/accents';

import { renderIcon } from '../elements';
import { renderFittedText } from '../fittedText';
import { html, type Html } from '../html';

const MAX_BEHAVIOUR_ROW_COUNT = 6;
const MAX_BAR_HEIGHT = 128;
const BEHAVIOUR_NAME_BOX = { width: 136, height: 32, maxFontSize: 16 };
const ENTRY_NAME_BOX = { width: 196, height: 28, maxFontSize: 16 };
const REMAINDER_ICON: Omit<CatalogueIcon, 'label'> = { name: 'ellipsis-horizontal', accent: 'green' };

interface BehaviourRow {
  name: string;
  icon: typeof REMAINDER_ICON;
  points: number;
}

/** Sums the behaviours that do not fit into the last row, so that the rows still add up to the total. */
function getBehaviourRows(totals: BehaviourTotal[]): BehaviourRow[] {
  const rows = totals.map(({ behaviour, points }) => ({
    name: behaviour.name,
    icon: getCatalogueIcon(behaviour.icon),
    points,
  }));
  if (rows.length <= MAX_BEHAVIOUR_ROW_COUNT) return rows;
  const remainder = rows.slice(MAX_BEHAVIOUR_ROW_COUNT - 1);
  return [
    ...rows.slice(0, MAX_BEHAVIOUR_ROW_COUNT - 1),
    { name: `${remainder.length} others`, icon: REMAINDER_ICON, points: sumPoints(remainder) },
  ];
}

function renderBehaviourBars(totals: BehaviourTotal[]): Html {
  const rows = getBehaviourRows(totals);
  const maxPoints = Math.max(...rows.map(({ points }) => points));

  const cells = rows.map(({ name, icon, points }) => {
    const color = LIGHT_ACCENTS[icon.accent].strong;
    const barStyle = `width: ${(100 * points) / maxPoints}%; background: ${color}`;
    return html`${renderIcon(icon.name, color)}${renderFittedText(name, BEHAVIOUR_NAME_BOX)}
      <div class="track"><div style="${barStyle}"></div></div>
      <span class="number">${points}</span>`;
  });
  return html`<div class="behaviours">${cells}</div>`;
}

function renderChart(chart: PointsChart): Html {
  const bars = chart.bars.map(({ fraction, isBest, valueLabel, axisLabel }) => {
    const barStyle = `height: ${Math.ceil(fraction * MAX_BAR_HEIGHT)}px`;
    return html`<div class="chart-column ${isBest && 'best'}">
      <span class="number">${valueLabel}</span>
      <div class="bar" style="${barStyle}"></div>
      <span class="axis-label">${axisLabel}</span>
    </div>`;
  });
  const upcomingDays = getUpcomingDayLabels(chart).map(
    (label) => html`<div class="chart-column"><span class="axis-label">${label}</span></div>`,
  );
  return html`<div class="chart">${bars}${upcomingDays}</div>`;
}

function renderEntries(entries: ReportEntry[]): Html {
  if (entries.length === 0) return html`<p class="secondary">None in this period.</p>`;
  return html`${entries.map(
    ({ localDate, name, figure }) =>
      html`<div class="entry">
        <span class="secondary">${formatShortDate(localDate)}</span>
        ${renderFittedText(name, ENTRY_NAME_BOX)}
        <span class="number">${figure}</span>
      </div>`,
  )}`;
}

function renderSection(title: string, body: Html): Html {
  return html`<section>
    <h2>${title}</h2>
    ${body}
  </section>`;
}

/** A period without points gets no empty charts, which leaves the page to the teacher's note. */
export function renderSections(content: ReportContent): Html[] {
  const { behaviourTotals, chart, latestAwards, latestRedemptions } = content;
  const rewardSection = renderSection('Rewards chosen', renderEntries(latestRedemptions));
  if (behaviourTotals.length === 0) return latestRedemptions.length > 0 ? [rewardSection] : [];

  return [
    renderSection('What we noticed', renderBehaviourBars(behaviourTotals)),
    renderSection(`Points by ${chart.unit}`, renderChart(chart)),
    renderSection('Latest points', renderEntries(latestAwards)),
    rewardSection,
  ];
}
