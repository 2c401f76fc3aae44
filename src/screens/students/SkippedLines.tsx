import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Section } from '@/components/common/Section';
import { formatCount } from '@/domain/formatCount';

const MAX_LINE_COUNT = 12;

/** Lists the lines that gave no student, so that nobody is left out unnoticed. */
export function SkippedLines({ lines }: { lines: string[] }): ReactNode {
  if (lines.length === 0) return null;

  return (
    <Section title="Not read as students" detail={formatCount(lines.length, 'line')}>
      {lines.slice(0, MAX_LINE_COUNT).map((line, index) => (
        <AppText key={index} variant="caption" color="textSecondary" numberOfLines={1}>
          {line}
        </AppText>
      ))}
      {lines.length > MAX_LINE_COUNT && (
        <AppText bold variant="caption" color="textSecondary">{`and ${lines.length - MAX_LINE_COUNT} more`}</AppText>
      )}
    </Section>
  );
}
