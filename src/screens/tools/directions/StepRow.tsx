import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';

interface StepRowProps {
  stepNumber: number;
  text: string;
  status: 'done' | 'current' | 'waiting';
  fontSize: number;
  onPress: () => void;
}

export function StepRow({ stepNumber, text, status, fontSize, onPress }: StepRowProps): ReactNode {
  const { colors } = useDesignTokens();
  const isDone = status === 'done';
  const circleSize = fontSize * 2.1;

  return (
    <Card
      aria-label={`Step ${stepNumber}: ${text}${isDone ? ', done' : ''}`}
      selected={status === 'current'}
      onPress={onPress}
      style={[
        styles.row,
        { gap: fontSize * 0.7, padding: fontSize * 0.8 },
        isDone && { backgroundColor: colors.background, borderColor: colors.background },
      ]}
    >
      <View
        style={[
          styles.circle,
          {
            width: circleSize,
            height: circleSize,
            backgroundColor: colors[isDone ? 'primaryContainer' : 'surfaceMuted'],
          },
        ]}
      >
        {isDone ? (
          <Icon name="checkmark-sharp" size={fontSize * 1.2} color="primary" />
        ) : (
          <AppText fontSize={fontSize}>{stepNumber}</AppText>
        )}
      </View>
      <AppText bold color={isDone ? 'textSecondary' : 'text'} fontSize={fontSize} style={styles.text}>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', outlineOffset: -2 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  text: { flex: 1 },
});
