import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AvatarStack } from '@/components/common/AvatarStack';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { Size } from '@/domain/geometry';
import { describeGroupSizes, type Grouping } from '@/domain/tools/groupMaker';
import type { Student } from '@/domain/types';
import { radius } from '@/theme/radius';
import { NIGHT_FOREST } from '@/theme/sceneColors';

import { Forest } from '../common/Forest';

interface GroupPreviewProps {
  size: Size;
  students: Student[];
  grouping: Grouping;
}

/** Says what `grouping` will give, before the first shuffle. */
export function GroupPreview({ size: { width, height }, students, grouping }: GroupPreviewProps): ReactNode {
  const { colors } = useDesignTokens();
  const fontSize = Math.min(width * 0.09, height * 0.13);

  return (
    <View
      style={[
        styles.scene,
        { backgroundColor: colors.inverseSurface, gap: fontSize * 0.4, paddingBottom: height * 0.16 },
      ]}
    >
      <Forest width={width} height={height * 0.36} groundHeight={height * 0.09} colors={NIGHT_FOREST} />
      <AvatarStack showRemainder students={students} size={fontSize * 2.2} ringColor="inverseSurface" />
      <AppText bold color="onInverseSurface" fontSize={fontSize}>
        Let’s mix it up
      </AppText>
      <AppText color="onInverseSurfaceSecondary" fontSize={Math.max(fontSize * 0.6, 16)}>
        {describeGroupSizes(students.length, grouping)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.xl, overflow: 'hidden' },
});
