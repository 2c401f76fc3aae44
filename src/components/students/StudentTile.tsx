import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { CheckMark } from '@/components/common/CheckMark';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatCount } from '@/domain/formatCount';
import { getBalance } from '@/domain/points';
import { FITTED_LINE_HEIGHT } from '@/domain/textFit';
import type { GroupColour, Student } from '@/domain/types';
import type { ColorName } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { TILE_SIZES } from '@/theme/tiles';

import { TileBadge } from './TileBadge';
import { getNicknameFontSize, type TileLayout } from './tileLayout';

const TONES = {
  plain: { fill: 'surface', border: 'border' },
  absent: { fill: 'background', border: 'outline' },
  selected: { fill: 'primaryContainer', border: 'primary' },
  highlighted: { fill: 'pointsContainer', border: 'points' },
} satisfies Record<string, { fill: ColorName; border: ColorName }>;

export interface StudentTileProps extends TouchableProps {
  student: Student;
  /** From `getTileLayout`. */
  layout: TileLayout;
  groupColour?: GroupColour;
  /** What the avatar's badge shows. An absent student's always says "Away". */
  badge?: 'balance' | 'present' | 'none';
  absent?: boolean;
  /** Makes the tile a checkbox. */
  selected?: boolean;
  /** Tints the tile of a student who was just awarded. */
  highlighted?: boolean;
}

function getTone({ absent, selected, highlighted }: StudentTileProps): keyof typeof TONES {
  if (absent) return 'absent';
  if (selected) return 'selected';
  return highlighted ? 'highlighted' : 'plain';
}

function getLabel({ student, absent, badge = 'balance' }: StudentTileProps): string {
  if (absent) return `${student.nickname}, away`;
  if (badge === 'present') return `${student.nickname}, here`;
  return badge === 'none' ? student.nickname : `${student.nickname}, ${formatCount(getBalance(student), 'point')}`;
}

/** `children` are drawn over the tile. */
export function StudentTile(props: StudentTileProps): ReactNode {
  const { student, layout, groupColour, badge = 'balance', absent, selected, highlighted, children, ...rest } = props;
  const { colors, accents, borderWidth } = useDesignTokens();
  const { avatarSize, topPadding } = TILE_SIZES[layout.size];
  const { fill, border } = TONES[getTone(props)];
  const fontSize = getNicknameFontSize(student.nickname, layout);
  const badgeContent = absent ? 'absent' : badge;

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={getLabel(props)}
      {...rest}
      style={[
        styles.tile,
        { width: layout.width, height: layout.height, paddingTop: topPadding, borderWidth },
        { backgroundColor: colors[fill], borderColor: colors[border] },
        absent && styles.absent,
        rest.style,
      ]}
    >
      <Avatar avatarId={student.avatarId} size={avatarSize} muted={absent} />
      <View style={styles.nickname}>
        <AppText
          bold
          align="center"
          color={absent ? 'textSecondary' : 'text'}
          fontSize={fontSize}
          numberOfLines={2}
          style={{ lineHeight: fontSize * FITTED_LINE_HEIGHT }}
        >
          {student.nickname}
        </AppText>
      </View>
      {badgeContent !== 'none' && (
        <TileBadge content={badgeContent} balance={getBalance(student)} layout={layout} ringColor={fill} />
      )}
      {groupColour && (
        <View
          style={[
            styles.dot,
            { top: topPadding, left: topPadding },
            { backgroundColor: absent ? colors.outline : accents[groupColour].dot },
          ]}
        />
      )}
      {(selected || highlighted) && <View style={[styles.outline, { borderColor: colors[border] }]} />}
      {selected !== undefined && (
        <View style={selected ? styles.checked : styles.unchecked}>
          <CheckMark checked={selected} size={selected ? 24 : 15} />
        </View>
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', borderRadius: radius.lg },
  absent: { borderStyle: 'dashed' },
  nickname: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 2, paddingBottom: 1 },
  dot: { position: 'absolute', width: 10, height: 10, borderRadius: radius.pill },
  outline: { position: 'absolute', inset: -1, borderWidth: 2, borderRadius: radius.lg },
  checked: { position: 'absolute', top: -3, right: -3 },
  unchecked: { position: 'absolute', top: 5, right: 5 },
});
