import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { TileLayout } from '@/components/students/tileLayout';
import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

export function AddStudentsTile({ classId, layout }: { classId: string; layout: TileLayout }): ReactNode {
  const navigation = useNavigation();
  const { colors, borderWidth } = useDesignTokens();

  return (
    <Touchable
      aria-label="Add students"
      onPress={() => navigation.navigate('AddStudents', { classId })}
      style={[styles.tile, { width: layout.width, height: layout.height, borderWidth, borderColor: colors.outline }]}
    >
      <Icon name="person-add-outline" color="primary" />
      <AppText bold variant="caption" color="primary" align="center">
        Add students
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderStyle: 'dashed',
    borderRadius: radius.lg,
  },
});
