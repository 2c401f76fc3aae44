import { formatDateRange, formatShortDate } from '@/domain/dates';
import { formatCount } from '@/domain/formatCount';
import { getBalance } from '@/domain/points';
import type { ReportContent } from '@/domain/reportContent';
import type { EmailDraft } from '@/services/print/types';

/** Some mail programs refuse a `mailto:` link of more than about 2,000 characters. */
const MAX_BEHAVIOUR_COUNT = 8;

function formatList(heading: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : [[heading, ...lines.map((line) => `- ${line}`)].join('\n')];
}

export function buildReportEmail(content: ReportContent, teacherName: string): Omit<EmailDraft, 'attachment'> {
  const { student, points, behaviourTotals, latestRedemptions } = content;
  const dates = formatDateRange(content.chart.dateRange);
  const paragraphs = [
    'Hello,',
    `${student.nickname} earned ${formatCount(points, 'point')} in ${content.classAndGroup} (${dates}).`,
    ...formatList(
      'What we noticed most:',
      behaviourTotals.slice(0, MAX_BEHAVIOUR_COUNT).map((total) => `${total.behaviour.name}: ${total.points}`),
    ),
    ...formatList(
      'Rewards chosen:',
      latestRedemptions.map(({ name, localDate }) => `${name} (${formatShortDate(localDate)})`),
    ),
    `Earned so far: ${student.earnedPoints}\nLeft to spend: ${getBalance(student)}`,
    `Best wishes,\n${teacherName}`,
  ];
  return { subject: `${student.nickname}’s report, ${dates}`, body: paragraphs.join('\n\n') };
}
