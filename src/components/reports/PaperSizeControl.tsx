import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { usePaperSize } from '@/hooks/usePaperSize';
import { PAPER_SIZE_NAMES, PAPER_SIZES } from '@/print/paper';
import { spacing } from '@/theme/spacing';

const OPTIONS = PAPER_SIZE_NAMES.map((value) => ({ value, label: PAPER_SIZES[value].label }));

export function PaperSizeControl(): ReactNode {
  const [paperSize, setPaperSize] = usePaperSize();

  return (
    <View style={styles.row}>
      <AppText bold>Paper</AppText>
      <View style={styles.control}>
        <SegmentedControl label="Paper" options={OPTIONS} value={paperSize} onChange={setPaperSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  control: { flexShrink: 1, width: 240 },
});
