import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatElapsedTime } from '@/domain/tools/clockFormat';
import type { Lap } from '@/domain/tools/stopwatch';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { useHighlightColor } from '../common/useHighlightColor';

/** Three and a half rows. The height is fixed, so that a new lap does not resize the stage. */
const LIST_HEIGHT = 136;

function LapRow({ lap }: { lap: Lap }): ReactNode {
  const { colors } = useDesignTokens();
  const highlightColor = useHighlightColor();
  const name = `Lap ${lap.lapNumber}${lap.isFastest ? ' · Fastest' : ''}`;
  const [duration, split] = [formatElapsedTime(lap.durationMs), formatElapsedTime(lap.splitMs)];
  const textStyle = { color: lap.isFastest ? highlightColor : colors.onInverseSurface };

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${duration}, total ${split}`}
      style={[styles.row, { backgroundColor: colors.inverseSurface }]}
    >
      <AppText bold style={[styles.name, textStyle]}>
        {name}
      </AppText>
      <AppText style={textStyle}>{duration}</AppText>
      <AppText variant="caption" color="onInverseSurfaceSecondary">
        {split}
      </AppText>
    </View>
  );
}

export function LapList({ laps }: { laps: Lap[] }): ReactNode {
  return (
    <View style={styles.list}>
      <ScrollView
        nestedScrollEnabled
        tabIndex={0}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.content}
      >
        {laps.length === 0 && (
          <AppText color="onInverseSurfaceSecondary" align="center" style={styles.hint}>
            Tap Lap after each try, and see if the class can beat its best.
          </AppText>
        )}
        {laps.map((lap) => (
          <LapRow key={lap.lapNumber} lap={lap} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, minHeight: LIST_HEIGHT, marginTop: spacing.sm },
  content: { flexGrow: 1, gap: spacing.xs },
  hint: { margin: 'auto', maxWidth: 260 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  name: { flex: 1 },
});
