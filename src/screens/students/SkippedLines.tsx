import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { formatCount } from '@/domain/formatCount';

const COLLAPSED_LINE_COUNT = 3;

/** Lists the lines that gave no student, so that nobody is left out unnoticed. */
export function SkippedLines({ lines }: { lines: string[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (lines.length === 0) return null;

  const visibleLines = isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT);

  return (
    <Banner
      tone="warning"
      icon="remove-circle-outline"
      title={`${formatCount(lines.length, 'line')} left out`}
      message={visibleLines.join('\n')}
      action={
        visibleLines.length < lines.length ? { label: 'Show all', onPress: () => setIsExpanded(true) } : undefined
      }
    />
  );
}
