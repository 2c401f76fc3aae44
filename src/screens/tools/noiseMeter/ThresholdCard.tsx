import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Slider } from '@/components/common/Slider';
import { useDesignTokens } from '@/context/AppearanceContext';
import { MAX_THRESHOLD_DB, MIN_THRESHOLD_DB } from '@/domain/tools/noiseLevel';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

const DB_PER_BAR = 2;
const BAR_LEVELS = range(MIN_THRESHOLD_DB, MAX_THRESHOLD_DB, DB_PER_BAR);
/** Half the slider's thumb, so that the threshold line stands over its centre. */
const SCALE_INSET = 14;

interface ThresholdCardProps {
  /** Null while the microphone is off. */
  level: number | null;
  threshold: number;
  onChange: (threshold: number) => void;
}

function LevelBars({ level, threshold }: Omit<ThresholdCardProps, 'onChange'>): ReactNode {
  const { colors } = useDesignTokens();
  const thresholdFraction = (threshold - MIN_THRESHOLD_DB) / (MAX_THRESHOLD_DB - MIN_THRESHOLD_DB);

  return (
    <View aria-hidden style={styles.bars}>
      {BAR_LEVELS.map((barLevel, index) => {
        const litColor = barLevel < threshold ? colors.primary : colors.points;
        const backgroundColor = level !== null && level > barLevel ? litColor : colors.surfaceMuted;
        return <View key={barLevel} style={[styles.bar, { height: 12 + index * 0.9, backgroundColor }]} />;
      })}
      <View style={[styles.thresholdLine, { left: `${thresholdFraction * 100}%`, backgroundColor: colors.text }]} />
    </View>
  );
}

export function ThresholdCard({ level, threshold, onChange }: ThresholdCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.reading}>
          <AppText variant="display">{level ?? '–'}</AppText>
          <AppText color="textSecondary">dB now</AppText>
        </View>
        <View accessible style={styles.reading}>
          <AppText color="textSecondary">Wakes at</AppText>
          <AppText variant="title" color="primary">
            {threshold}
          </AppText>
          <AppText color="textSecondary">dB</AppText>
        </View>
      </View>
      <LevelBars level={level} threshold={threshold} />
      <Slider
        label="Fox wakes at, in decibels"
        value={threshold}
        min={MIN_THRESHOLD_DB}
        max={MAX_THRESHOLD_DB}
        onChange={onChange}
      />
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary">{`${MIN_THRESHOLD_DB} Whisper`}</AppText>
        <AppText variant="caption" color="textSecondary">{`Playground ${MAX_THRESHOLD_DB}`}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.compact },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    height: 42,
    marginHorizontal: SCALE_INSET,
  },
  bar: { width: '2.1%', borderRadius: radius.pill },
  thresholdLine: { position: 'absolute', top: 0, bottom: -10, width: 2, marginLeft: -1 },
});
