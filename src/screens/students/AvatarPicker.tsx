import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { ColourPicker } from '@/components/common/ColourPicker';
import { Grid } from '@/components/common/Grid';
import { Section } from '@/components/common/Section';
import { Touchable } from '@/components/common/Touchable';
import { AVATAR_COLOUR_NAMES, CREATURES } from '@/constants/avatars';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatAvatarId, parseAvatarId } from '@/domain/avatars';
import { useContentWidth } from '@/hooks/useContentWidth';
import { AVATAR_BACKGROUNDS } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

const COLOUR_OPTIONS = AVATAR_BACKGROUNDS.map((fill, index) => ({
  value: index,
  label: capitalize(AVATAR_COLOUR_NAMES[index] ?? ''),
  fill,
}));
const RING_INSET = 4;

interface AvatarPickerProps {
  avatarId: string;
  onChange: (avatarId: string) => void;
}

export function AvatarPicker({ avatarId, onChange }: AvatarPickerProps): ReactNode {
  const { colors } = useDesignTokens();
  const selected = parseAvatarId(avatarId);
  const gridWidth = useContentWidth('regular') - 2 * spacing.compact;
  const columnCount = gridWidth > 500 ? 8 : 6;
  const cellSize = Math.floor(gridWidth / columnCount);

  return (
    <Section
      title="Creature and colour"
      detail={`${capitalize(selected.creature)} on ${AVATAR_COLOUR_NAMES[selected.colourIndex]}`}
    >
      <Card style={styles.card}>
        <Grid role="radiogroup" aria-label="Creature" columnCount={columnCount} gap={0}>
          {CREATURES.map((creature) => {
            const creatureAvatarId = formatAvatarId({ ...selected, creature });
            const isSelected = creature === selected.creature;
            return (
              <Touchable
                key={creature}
                role="radio"
                aria-label={capitalize(creature)}
                aria-checked={isSelected}
                onPress={() => onChange(creatureAvatarId)}
                style={[
                  styles.creature,
                  { width: cellSize, height: cellSize, borderColor: isSelected ? colors.primary : colors.surface },
                ]}
              >
                <Avatar avatarId={creatureAvatarId} size={cellSize - 2 * RING_INSET} />
              </Touchable>
            );
          })}
        </Grid>
        <View style={[styles.divider, { backgroundColor: colors.border }]} />
        <ColourPicker
          options={COLOUR_OPTIONS}
          value={selected.colourIndex}
          onChange={(colourIndex) => onChange(formatAvatarId({ ...selected, colourIndex }))}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
  creature: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  divider: { height: 1, marginHorizontal: -spacing.sm },
});
