import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { getCatalogueIcon } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatCount } from '@/domain/formatCount';
import type { BehaviourTotal } from '@/domain/stats';
import { spacing } from '@/theme/spacing';

const DIGIT_WIDTH = 10;
/** Above this text scale, a name needs the whole row and its bar goes beneath it. */
const MAX_INLINE_TEXT_SCALE = 1.1;
const MAX_INLINE_NAME_LENGTH = 13;

/** `totals` is ordered by points, highest first. */
export function BehaviourBars({ totals }: { totals: BehaviourTotal[] }): ReactNode {
  const { textScale } = useDesignTokens();
  const maxPoints = totals[0]?.points ?? 1;
  const pointsWidth = Math.max(String(maxPoints).length, 2) * DIGIT_WIDTH * textScale;
  const isInline =
    textScale <= MAX_INLINE_TEXT_SCALE &&
    totals.every(({ behaviour }) => behaviour.name.length <= MAX_INLINE_NAME_LENGTH);

  return (
    <View role="list" style={styles.list}>
      {totals.map(({ behaviour, points }) => {
        const icon = getCatalogueIcon(behaviour.icon);
        const bar = <ProgressBar fraction={points / maxPoints} height={isInline ? 10 : 8} accent={icon.accent} />;
        return (
          <View
            key={behaviour.id}
            accessible
            role="listitem"
            aria-label={`${behaviour.name}: ${formatCount(points, 'point')}`}
            style={styles.item}
          >
            <View style={styles.row}>
              <Icon name={icon.name} size={20} accent={icon.accent} />
              <AppText style={isInline ? styles.inlineName : styles.fill}>{behaviour.name}</AppText>
              {isInline && <View style={styles.fill}>{bar}</View>}
              <AppText align="right" style={{ minWidth: pointsWidth }}>
                {points}
              </AppText>
            </View>
            {!isInline && bar}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.compact },
  item: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineName: { width: 108 },
  fill: { flex: 1 },
});
