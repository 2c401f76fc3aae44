import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { FittedText } from '@/components/common/FittedText';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { Student } from '@/domain/types';
import { radius } from '@/theme/radius';

import { getBadgeWidth, TotalBadge } from './TotalBadge';

export interface TileContentProps {
  student: Student;
  /** Null while totals are hidden. */
  total: number | null;
  rank?: number;
  isCelebrated: boolean;
  width: number;
  height: number;
}

export function CardContent({ student, total, isCelebrated, width, height }: TileContentProps): ReactNode {
  const { colors } = useDesignTokens();
  const avatarSize = height * 0.57;
  const badgeRight = Math.max(width * 0.04, (width - avatarSize) / 2 - height * 0.1);

  return (
    <View style={[styles.card, { paddingTop: height * 0.09 }]}>
      <Avatar avatarId={student.avatarId} size={avatarSize} />
      <FittedText
        text={student.nickname}
        box={{ width: width * 0.92, height: height * 0.32 }}
        maxFontSize={height * 0.16}
        color={isCelebrated ? 'onInverseSurface' : 'text'}
        align="center"
      />
      {total !== null && (
        <View
          style={[
            styles.badgeRing,
            { top: height * 0.445, right: badgeRight, padding: height * 0.017 },
            { backgroundColor: isCelebrated ? colors.inverseSurface : colors.surface },
          ]}
        >
          <TotalBadge label={total} height={height * 0.19} />
        </View>
      )}
    </View>
  );
}

export function RowContent({ student, total, rank, isCelebrated, width, height }: TileContentProps): ReactNode {
  const gap = height * 0.13;
  const avatarSize = height * 0.8;
  const badgeHeight = height * 0.6;
  const rankWidth = height * 0.6;
  const nicknameWidth =
    width -
    (avatarSize + 3 * gap) -
    (rank === undefined ? 0 : rankWidth + gap) -
    (total === null ? 0 : getBadgeWidth(total, badgeHeight) + gap);

  return (
    <View style={[styles.row, { gap }]}>
      {rank !== undefined && (
        <FittedText
          text={String(rank)}
          box={{ width: rankWidth, height }}
          maxFontSize={height * 0.42}
          color={isCelebrated ? 'onInverseSurfaceSecondary' : 'textSecondary'}
          align="center"
        />
      )}
      <Avatar avatarId={student.avatarId} size={avatarSize} />
      <FittedText
        text={student.nickname}
        box={{ width: nicknameWidth, height: height * 0.86 }}
        maxFontSize={height * 0.46}
        color={isCelebrated ? 'onInverseSurface' : 'text'}
        align="left"
      />
      {total !== null && <TotalBadge label={total} height={badgeHeight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center' },
  badgeRing: { position: 'absolute', borderRadius: radius.pill },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
