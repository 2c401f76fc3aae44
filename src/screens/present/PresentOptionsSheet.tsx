import type { ReactNode } from 'react';

import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Sheet } from '@/components/common/Sheet';
import { BOARD_LAYOUT_OPTIONS, BOARD_SORT_OPTIONS } from '@/domain/boardLayout';
import { TOTALS_OPTIONS } from '@/domain/present/totals';

import type { PresentOptions } from './usePresentOptions';

interface PresentOptionsSheetProps {
  options: PresentOptions;
  onClose: () => void;
}

export function PresentOptionsSheet({ options, onClose }: PresentOptionsSheetProps): ReactNode {
  const { layout, sort, totalsMode, setBoardOptions, setTotalsMode } = options;

  return (
    <Sheet title="Board options" subtitle="These change only what this screen shows" onClose={onClose}>
      <Section title="Totals">
        <SegmentedControl label="Totals" options={TOTALS_OPTIONS} value={totalsMode} onChange={setTotalsMode} />
      </Section>
      <Section title="Layout">
        <SegmentedControl
          label="Layout"
          options={BOARD_LAYOUT_OPTIONS}
          value={layout}
          onChange={(value) => setBoardOptions({ layout: value })}
        />
      </Section>
      {layout !== 'leaderboard' && (
        <Section title="Order">
          <SegmentedControl
            label="Order"
            options={BOARD_SORT_OPTIONS}
            value={sort}
            onChange={(value) => setBoardOptions({ sort: value })}
          />
        </Section>
      )}
    </Sheet>
  );
}
