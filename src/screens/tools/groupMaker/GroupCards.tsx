import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { css } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { FittedText } from '@/components/common/FittedText';
import { Grid } from '@/components/common/Grid';
import { Touchable } from '@/components/common/Touchable';
import { KeyframeView } from '@/components/effects/KeyframeView';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { Size } from '@/domain/geometry';
import {
  computeGroupCardLayout,
  GROUP_CARD_GAP,
  GROUP_CARD_PADDING,
  GROUP_PROPORTIONS,
} from '@/domain/tools/groupCardLayout';
import { getGroupColour } from '@/domain/tools/tableGroups';
import type { Student } from '@/domain/types';
import { radius } from '@/theme/radius';

const ENTRANCE_ANIMATION = {
  animationName: css.keyframes({ from: { transform: [{ scale: 0 }] }, to: { transform: [{ scale: 1 }] } }),
  animationDuration: 260,
  animationFillMode: 'backwards',
  animationTimingFunction: 'ease-out',
} as const;
/** The time over which a group's members appear, one after another. */
const ENTRANCE_SPREAD_MS = 600;

interface GroupCardProps {
  groupIndex: number;
  members: Student[];
  cellWidth: number;
  onAward: (members: Student[], groupName: string) => void;
}

function GroupCard({ groupIndex, members, cellWidth, onAward }: GroupCardProps): ReactNode {
  const { accents, reducedMotion } = useDesignTokens();
  const { strong, tint } = accents[getGroupColour(groupIndex)];
  const groupName = `Group ${groupIndex + 1}`;
  const numberSize = cellWidth * GROUP_PROPORTIONS.numberWidth * 0.88;
  const nameBox = { width: cellWidth, height: cellWidth * GROUP_PROPORTIONS.nameHeight };

  return (
    <Touchable
      aria-label={`${groupName}: ${members.map((student) => student.nickname).join(', ')}`}
      accessibilityHint="Awards points to this group"
      onPress={() => onAward(members, groupName)}
      style={[styles.card, { backgroundColor: tint }]}
    >
      <View style={[styles.number, { width: numberSize, height: numberSize, backgroundColor: strong }]}>
        <AppText color="onPrimary" fontSize={numberSize * 0.52}>
          {groupIndex + 1}
        </AppText>
      </View>
      <View style={styles.members}>
        {members.map((student, index) => (
          <KeyframeView
            key={student.id}
            style={[
              styles.member,
              !reducedMotion && {
                ...ENTRANCE_ANIMATION,
                animationDelay: (ENTRANCE_SPREAD_MS * index) / members.length,
              },
            ]}
          >
            <Avatar avatarId={student.avatarId} size={cellWidth * GROUP_PROPORTIONS.avatarSize} ringColor="surface" />
            <FittedText align="center" text={student.nickname} box={nameBox} maxFontSize={cellWidth * 0.26} />
          </KeyframeView>
        ))}
      </View>
    </Touchable>
  );
}

interface GroupCardsProps extends Pick<GroupCardProps, 'onAward'> {
  size: Size;
  groups: Student[][];
}

export function GroupCards({ size, groups, onAward }: GroupCardsProps): ReactNode {
  const maxGroupSize = Math.max(...groups.map((members) => members.length));
  const { columnCount, cellWidth } = computeGroupCardLayout(size, groups.length, maxGroupSize);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Grid columnCount={columnCount} gap={GROUP_CARD_GAP}>
        {groups.map((members, index) => (
          <GroupCard
            key={members.map((student) => student.id).join()}
            groupIndex={index}
            members={members}
            cellWidth={cellWidth}
            onAward={onAward}
          />
        ))}
      </Grid>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', overflow: 'hidden' },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: GROUP_CARD_PADDING,
    borderRadius: radius.lg,
    outlineOffset: -2,
  },
  number: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  members: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  member: { alignItems: 'center', paddingVertical: 2 },
});
