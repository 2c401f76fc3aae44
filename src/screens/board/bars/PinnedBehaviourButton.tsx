import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { getCatalogueIcon } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { Behaviour } from '@/domain/types';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

interface PinnedBehaviourButtonProps {
  behaviour: Behaviour;
  /** Leaves out the points. */
  compact: boolean;
  onPress: () => void;
}

export function PinnedBehaviourButton({ behaviour, compact, onPress }: PinnedBehaviourButtonProps): ReactNode {
  const { accents } = useDesignTokens();
  const icon = getCatalogueIcon(behaviour.icon);
  const { strong, tint } = accents[icon.accent];

  return (
    <Touchable
      aria-label={`${behaviour.name}, tap to change`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: tint }]}
    >
      <View style={[styles.icon, { backgroundColor: strong }]}>
        <Icon name={icon.name} color="surface" />
      </View>
      <View style={styles.text}>
        <AppText bold numberOfLines={1}>
          {behaviour.name}
        </AppText>
        <AppText variant="caption" numberOfLines={1} style={{ color: strong }}>
          Tap to change
        </AppText>
      </View>
      {!compact && <Badge large label={`+${behaviour.points}`} />}
      <Icon name="chevron-up" size={18} accent={icon.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inner,
    padding: spacing.inner,
    paddingRight: spacing.compact,
    borderRadius: radius.pill,
  },
  icon: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  text: { flex: 1 },
});
