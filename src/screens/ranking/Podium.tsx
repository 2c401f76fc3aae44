import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Touchable } from '@/components/common/Touchable';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { RankingEntry } from '@/domain/overallRanking';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { describeEntry } from './describeEntry';

const LEADER_AVATAR_SIZE = 94;
const AVATAR_SIZE = 74;
const RANK_BADGE_SIZE = 28;

interface PodiumProps {
  entries: RankingEntry[];
  onPress: (entry: RankingEntry) => void;
}

/** A sole leader stands in the middle of three. */
function arrangeEntries(entries: RankingEntry[]): RankingEntry[] {
  const [first, second, third] = entries;
  return first && second && third && second.rank > 1 ? [second, first, third] : entries;
}

/** A place's size and colour follow its rank, never its position, so tied students look the same. */
export function Podium({ entries, onPress }: PodiumProps): ReactNode {
  const { colors, reducedStimulation } = useDesignTokens();

  return (
    <View role="group" aria-label="Podium" style={[styles.podium, { backgroundColor: colors.inverseSurface }]}>
      {arrangeEntries(entries).map((entry) => {
        const { rank, student, className } = entry;
        const isLeader = rank === 1;
        return (
          <Touchable
            key={student.id}
            aria-label={describeEntry(entry)}
            onPress={() => onPress(entry)}
            style={styles.place}
          >
            <View style={styles.portrait}>
              <Avatar
                avatarId={student.avatarId}
                size={isLeader ? LEADER_AVATAR_SIZE : AVATAR_SIZE}
                ringColor={isLeader ? 'points' : 'inverseSurfaceRaised'}
                ringWidth={3}
              />
            </View>
            <View
              style={[
                styles.rankBadge,
                { backgroundColor: isLeader ? colors.points : colors.onInverseSurface },
                { borderColor: colors.inverseSurface },
              ]}
            >
              <AppText variant="caption" color={isLeader ? 'onPoints' : 'inverseSurface'} maxFontSizeMultiplier={1.2}>
                {rank}
              </AppText>
            </View>
            <View style={styles.names}>
              <AppText variant="label" color="onInverseSurface" align="center" style={styles.name}>
                {student.nickname}
              </AppText>
              <AppText variant="caption" color="onInverseSurfaceSecondary" align="center" style={styles.name}>
                {className}
              </AppText>
            </View>
            <AppText variant="title" color={reducedStimulation ? 'onInverseSurface' : 'points'}>
              {student.earnedPoints}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingTop: 20,
    paddingBottom: spacing.md,
    borderRadius: radius.lg,
  },
  place: { flex: 1, maxWidth: 200, alignItems: 'center', borderRadius: radius.md },
  portrait: { height: LEADER_AVATAR_SIZE, justifyContent: 'flex-end' },
  rankBadge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RANK_BADGE_SIZE,
    height: RANK_BADGE_SIZE,
    marginTop: -RANK_BADGE_SIZE / 2,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  names: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.inner,
    marginTop: spacing.xs,
  },
  name: { maxWidth: '100%' },
});
