import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { STATS_RANGE_NAMES, STATS_RANGES, type StatsRange } from '@/domain/statsRange';

const OPTIONS = STATS_RANGE_NAMES.map((value) => ({ value, label: STATS_RANGES[value].label }));

interface RangeControlProps {
  range: StatsRange;
  onChange: (range: StatsRange) => void;
}

export function RangeControl({ range, onChange }: RangeControlProps): ReactNode {
  return <SegmentedControl label="Period" options={OPTIONS} value={range} onChange={onChange} />;
}
