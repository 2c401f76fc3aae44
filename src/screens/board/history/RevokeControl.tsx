import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Tag } from '@/components/common/Tag';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TARGET_SIZE, spacing } from '@/theme/spacing';

const LABELS = {
  award: { action: 'Take back', result: 'Taken back' },
  redemption: { action: 'Undo reward', result: 'Undone' },
};

interface RevokeControlProps {
  kind: keyof typeof LABELS;
  /** Completes the accessible name: "+2 Kindness from Ana". */
  description: string;
  revoked: boolean;
  /** Shows only the icon, and nothing once revoked. */
  compact?: boolean;
  onPress: () => void;
}

/** The button at the end of a History row, which becomes a tag once it has been used. */
export function RevokeControl({ kind, description, revoked, compact, onPress }: RevokeControlProps): ReactNode {
  const { action, result } = LABELS[kind];
  if (revoked) return !compact && <Tag label={result} />;

  return (
    <Touchable aria-label={`${action} ${description}`} onPress={onPress} style={styles.button}>
      <Icon name="arrow-undo-outline" size={compact ? 20 : 16} color="primary" />
      {!compact && (
        <AppText bold variant="caption" color="primary">
          {action}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
  },
});
