import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TransitionView } from '@/components/effects/TransitionView';
import { StudentTile, type StudentTileProps } from '@/components/students/StudentTile';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { Student } from '@/domain/types';
import { AWARD_HALOS } from '@/theme/effects';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { getTileElementId } from './tileElementId';

type ForwardedProps = 'student' | 'layout' | 'groupColour' | 'badge' | 'absent' | 'selected' | 'highlighted';

interface BoardTileProps extends Pick<StudentTileProps, ForwardedProps> {
  enlarged: boolean;
  /** A short label on the corner, such as the points given in Quick award. */
  marker?: string;
  onPress: (student: Student) => void;
  onLongPress: (student: Student) => void;
}

/** Memoised, so that an award renders only the tiles that it changes. Every prop must keep its identity. */
export const BoardTile = memo(function BoardTile({
  enlarged,
  marker,
  onPress,
  onLongPress,
  ...tileProps
}: BoardTileProps): ReactNode {
  const { colors, isDark } = useDesignTokens();
  const { student } = tileProps;

  return (
    <TransitionView
      style={[
        styles.cell,
        { transitionProperty: 'transform', transitionDuration: '180ms' },
        enlarged && [styles.enlarged, { boxShadow: AWARD_HALOS[isDark ? 'dark' : 'light'] }],
      ]}
    >
      <StudentTile
        {...tileProps}
        nativeID={getTileElementId(student.id)}
        onPress={() => onPress(student)}
        onLongPress={() => onLongPress(student)}
      >
        {marker && (
          <View style={[styles.marker, { backgroundColor: colors.primary }]}>
            <AppText bold variant="caption" color="onPrimary" maxFontSizeMultiplier={1.3}>
              {marker}
            </AppText>
          </View>
        )}
      </StudentTile>
    </TransitionView>
  );
});

const styles = StyleSheet.create({
  cell: { borderRadius: radius.lg, transform: [{ scale: 1 }] },
  enlarged: { zIndex: 1, transform: [{ scale: 1.14 }] },
  marker: {
    position: 'absolute',
    top: -3,
    right: -3,
    justifyContent: 'center',
    minHeight: 24,
    paddingHorizontal: spacing.inner,
    borderRadius: radius.pill,
  },
});
