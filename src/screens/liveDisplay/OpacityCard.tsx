import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Slider } from '@/components/common/Slider';
import type { Classroom } from '@/domain/types';
import { spacing } from '@/theme/spacing';

import { DisplayPreview } from './DisplayPreview';
import { useDisplayOpacity } from './useDisplayOpacity';

export function OpacityCard({ classroom }: { classroom: Classroom }): ReactNode {
  const [opacity, setOpacity] = useDisplayOpacity(classroom);

  return (
    <Card style={styles.card}>
      <DisplayPreview classroom={classroom} opacity={opacity} />
      <View style={styles.controls}>
        <View style={styles.row}>
          <AppText bold style={styles.label}>
            Background opacity
          </AppText>
          <AppText variant="title" color="primary">{`${opacity}%`}</AppText>
        </View>
        <Slider label="Background opacity" min={0} max={100} step={5} value={opacity} onChange={setOpacity} />
        <View style={styles.row}>
          <AppText variant="caption" color="textSecondary">
            See-through
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Solid
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  controls: { padding: spacing.sm, paddingTop: spacing.compact, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  label: { flexShrink: 1 },
});
