import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import type { ColorName } from '@/theme/colors';
import { radius } from '@/theme/radius';

import { AppText } from './AppText';
import { Avatar } from './Avatar';

interface AvatarStackProps {
  students: readonly { id: string; avatarId: string }[];
  maxCount?: number;
  size?: number;
  ringColor?: ColorName;
  /** Ends the stack with "+22" for the students that it leaves out. */
  showRemainder?: boolean;
}

export function AvatarStack({
  students,
  maxCount = 4,
  size = 42,
  ringColor = 'surface',
  showRemainder,
}: AvatarStackProps): ReactNode {
  const { colors } = useDesignTokens();
  const remainderCount = students.length - maxCount;
  const overlap = { marginLeft: -size / 5 };

  return (
    <View aria-hidden style={styles.row}>
      {students.slice(0, maxCount).map((student, index) => (
        <View key={student.id} style={index > 0 && overlap}>
          <Avatar avatarId={student.avatarId} size={size} ringColor={ringColor} />
        </View>
      ))}
      {showRemainder && remainderCount > 0 && (
        <View
          style={[
            styles.remainder,
            overlap,
            { width: size, height: size, backgroundColor: colors.surfaceMuted, borderColor: colors[ringColor] },
          ]}
        >
          <AppText color="textSecondary" fontSize={size * 0.31}>{`+${remainderCount}`}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  remainder: { alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: radius.pill },
});
