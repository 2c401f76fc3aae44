import type { ReactNode } from 'react';

import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { usePaperSize } from '@/hooks/usePaperSize';
import { PAPER_SIZE_NAMES, PAPER_SIZES } from '@/print/paper';

const OPTIONS = PAPER_SIZE_NAMES.map((value) => ({ value, label: PAPER_SIZES[value].label }));

export function PaperSizeSection(): ReactNode {
  const [paperSize, setPaperSize] = usePaperSize();

  return (
    <Section title="Paper">
      <SegmentedControl label="Paper" options={OPTIONS} value={paperSize} onChange={setPaperSize} />
    </Section>
  );
}
