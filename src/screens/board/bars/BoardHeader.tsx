import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { PointsLabel } from '@/components/common/PointsLabel';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatShortDate } from '@/domain/dates';
import { formatCount } from '@/domain/formatCount';
import { getTotalEarnedPoints } from '@/domain/points';
import { countCharacters } from '@/domain/text';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/spacing';

import type { BoardController } from '../useBoardController';
import type { BoardLayout } from '../useBoardLayout';
import { useStripHeight } from './useStripHeight';

const MAX_HEADLINE_LENGTH = 6;

interface BoardHeaderProps {
  board: BoardController;
  layout: BoardLayout;
  /** The status strip, when it has no row of its own. */
  inlineStrip?: ReactNode;
}

function AttendanceHeader({ board, inlineStrip }: BoardHeaderProps): ReactNode {
  const { localDate } = useToday();
  const { absentStudentIds, setAbsent } = board.attendance;

  return (
    <>
      <AppText role="heading" aria-level={1} variant="title" maxFontSizeMultiplier={1.3}>
        Attendance
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        style={inlineStrip ? styles.title : styles.fill}
      >
        {`${board.classroom.name} · ${formatShortDate(localDate)}`}
      </AppText>
      {inlineStrip && <View style={styles.inlineStrip}>{inlineStrip}</View>}
      <Button
        variant="link"
        label="All here"
        disabled={absentStudentIds.size === 0}
        onPress={() => setAbsent([...absentStudentIds], false)}
      />
    </>
  );
}

function ClassroomHeader({ board, layout, inlineStrip }: BoardHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { textScale } = useDesignTokens();
  const { classroom, openModal } = board;
  const totalPoints = getTotalEarnedPoints(classroom);
  const isHeadline = countCharacters(classroom.name) <= MAX_HEADLINE_LENGTH;
  const longNameVariant = layout.isSpacious ? 'title' : 'label';
  // With larger text, a second line would start in the middle of a word.
  const isSingleLine = isHeadline || layout.isSpacious || textScale > 1.2;

  return (
    <>
      {!layout.isWide && (
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} style={styles.back} />
      )}
      <AppText
        role="heading"
        aria-level={1}
        variant={isHeadline ? 'headline' : longNameVariant}
        numberOfLines={isSingleLine ? 1 : 2}
        style={[styles.title, layout.hasInlineStrip && styles.titleBesideStrip]}
      >
        {classroom.name}
      </AppText>
      <View accessible role="img" aria-label={`Class total: ${formatCount(totalPoints, 'point')}`} style={styles.total}>
        <PointsLabel points={totalPoints} color="onPointsContainer" fill="pointsContainer" />
      </View>
      <View style={inlineStrip ? styles.inlineStrip : styles.spacer}>{inlineStrip}</View>
      {!layout.hasSidePanel && (
        <IconButton icon="time-outline" label="History" onPress={() => openModal({ type: 'history' })} />
      )}
      <IconButton
        icon={layout.isWide ? 'ellipsis-horizontal' : 'ellipsis-horizontal-circle-outline'}
        label="Class menu"
        fill={layout.isWide ? 'surface' : undefined}
        onPress={() => openModal({ type: 'menu' })}
        style={!layout.isWide && styles.menu}
      />
    </>
  );
}

export function BoardHeader(props: BoardHeaderProps): ReactNode {
  const height = useStripHeight();

  return (
    <View style={[styles.header, { height }]}>
      {props.board.mode.type === 'attendance' ? <AttendanceHeader {...props} /> : <ClassroomHeader {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  back: { marginHorizontal: -spacing.sm },
  title: { flexShrink: 1, minWidth: 0 },
  titleBesideStrip: { maxWidth: '22%' },
  total: { marginLeft: spacing.xs },
  fill: { flex: 1 },
  spacer: { flex: 1, marginHorizontal: -spacing.sm },
  inlineStrip: { flex: 1, marginLeft: spacing.sm },
  menu: { marginHorizontal: -spacing.sm },
});
