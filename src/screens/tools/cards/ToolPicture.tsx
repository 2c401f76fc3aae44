import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Icon } from '@/components/common/Icon';
import { Illustration } from '@/components/common/Illustration';
import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';

import type { ToolName } from '../toolCatalogue';
import { DiceDrawing, StepsDrawing, TimerDrawing, WheelDrawing } from './toolDrawings';

const PAIRS = [
  ['owl-3', 'lynx-4'],
  ['mouse-5', 'bear-3'],
];

/** The picture on a tool's card, which is 86 high at a `scale` of 1. */
export function ToolPicture({ name, scale }: { name: ToolName; scale: number }): ReactNode {
  const { colors, accents } = useDesignTokens();
  const pill = [styles.row, styles.pill, { backgroundColor: colors.surface }];

  switch (name) {
    case 'Timer':
      return <TimerDrawing scale={scale} />;
    case 'Stopwatch':
      return (
        <View style={[pill, { gap: 4 * scale, paddingHorizontal: 12 * scale, height: 46 * scale }]}>
          <Icon name="stopwatch-outline" size={26 * scale} accent="blue" />
          <AppText fontSize={22 * scale} style={{ color: accents.blue.strong }}>
            0:42
          </AppText>
        </View>
      );
    case 'NoiseMeter':
      return <Illustration name="noiseFoxAsleep" width={112 * scale} style={{ marginTop: -18 * scale }} />;
    case 'NamePicker':
      return (
        <View style={styles.row}>
          <Avatar avatarId="hedgehog-1" size={40 * scale} />
          <View style={[styles.front, { marginHorizontal: -10 * scale }]}>
            <Avatar avatarId="frog-5" size={62 * scale} ringColor="points" ringWidth={3 * scale} />
          </View>
          <Avatar avatarId="raccoon-4" size={40 * scale} />
        </View>
      );
    case 'GroupMaker':
      return (
        <View style={[styles.row, { gap: 8 * scale }]}>
          {PAIRS.map((avatarIds, index) => (
            <View key={index} style={[pill, { padding: 3 * scale }]}>
              <AvatarStack students={avatarIds.map((id) => ({ id, avatarId: id }))} size={34 * scale} />
            </View>
          ))}
        </View>
      );
    case 'Directions':
      return <StepsDrawing scale={scale} />;
    case 'RewardPicker':
      return <WheelDrawing scale={scale} />;
    case 'GamePicker':
      return <DiceDrawing scale={scale} />;
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pill: { borderRadius: radius.pill },
  front: { zIndex: 1 },
});
