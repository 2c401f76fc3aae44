import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Illustration } from '@/components/common/Illustration';
import { computeDisplayLayout, PILL_PROPORTIONS } from '@/domain/displayLayout';
import { getTotalEarnedPoints } from '@/domain/points';
import { getActiveStudents } from '@/domain/students';
import { estimateTextWidth } from '@/domain/textFit';
import type { Classroom } from '@/domain/types';
import { LIGHT_COLORS } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { SampleSlide, SLIDE_SIZE } from './SampleSlide';

/** The display page's pills at the size of `SLIDE_SIZE`. Like that page, they ignore the device's theme. */
function PreviewPills({ classroom }: { classroom: Classroom }): ReactNode {
  const students = getActiveStudents(classroom);
  const { pillHeight, pills, hasClassTotal } = computeDisplayLayout(
    SLIDE_SIZE,
    students.map(({ nickname, earnedPoints }) => estimateTextWidth(`${nickname}${earnedPoints}`)),
  );
  const fontSize = pillHeight * PILL_PROPORTIONS.fontSize;

  return (
    <>
      {students.map((student, index) => (
        <View key={student.id} style={[styles.pill, pills[index]]}>
          <Avatar avatarId={student.avatarId} size={pillHeight - 10} />
          <AppText bold color="onInverseSurface" fontSize={fontSize} numberOfLines={1} style={styles.nickname}>
            {student.nickname}
          </AppText>
          <AppText fontSize={fontSize} style={styles.points}>
            {student.earnedPoints}
          </AppText>
        </View>
      ))}
      {hasClassTotal && (
        <View style={[styles.pill, styles.classTotal]}>
          <Illustration name="point" width={fontSize * 1.6} />
          <AppText fontSize={fontSize * 1.5} style={styles.points}>
            {getTotalEarnedPoints(classroom)}
          </AppText>
        </View>
      )}
    </>
  );
}

export function DisplayPreview({ classroom, opacity }: { classroom: Classroom; opacity: number }): ReactNode {
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of the display over a sample lesson, with a ${opacity}% background`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.preview}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <SampleSlide />
        <View style={[StyleSheet.absoluteFill, styles.pageFill, { opacity: opacity / 100 }]} />
        <View style={[styles.page, { transform: [{ scale: width / SLIDE_SIZE.width }] }]}>
          <PreviewPills classroom={classroom} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: SLIDE_SIZE.width / SLIDE_SIZE.height, borderRadius: radius.md, overflow: 'hidden' },
  pageFill: { backgroundColor: LIGHT_COLORS.background },
  page: { ...SLIDE_SIZE, position: 'absolute', transformOrigin: 'top left' },
  pill: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 3,
    paddingRight: spacing.compact,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: LIGHT_COLORS.onInverseSurface,
    backgroundColor: LIGHT_COLORS.inverseSurface,
  },
  classTotal: { top: spacing.lg, right: spacing.md, height: 64, paddingLeft: spacing.md, paddingRight: spacing.lg },
  nickname: { flex: 1 },
  points: { color: LIGHT_COLORS.points },
});
