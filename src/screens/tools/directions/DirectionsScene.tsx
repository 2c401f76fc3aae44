import { clamp } from 'es-toolkit';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import type { Size } from '@/domain/geometry';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { CurrentStep } from './CurrentStep';
import { StepRow } from './StepRow';

const SIDE_BY_SIDE_ASPECT_RATIO = 1.25;
const PROGRESS_HEIGHT = 6;

interface DirectionsSceneProps {
  size: Size;
  steps: string[];
  /** `steps.length` when all are done. */
  stepIndex: number;
  onSelect: (stepIndex: number) => void;
}

/** The current step stands large among the others, or beside them on a wide stage. */
export function DirectionsScene({ size, steps, stepIndex, onSelect }: DirectionsSceneProps): ReactNode {
  const { colors, reducedMotion } = useDesignTokens();
  const scrollRef = useRef<ScrollView>(null);
  const height = size.height - PROGRESS_HEIGHT - spacing.compact;
  const isSideBySide = size.width / height > SIDE_BY_SIDE_ASPECT_RATIO;
  const cardSize = isSideBySide
    ? { width: size.width * 0.62, height }
    : { width: size.width, height: Math.min(size.width * 0.78, height * 0.6) };
  const rowFontSize = clamp((isSideBySide ? size.width * 0.36 : size.width) / 16, 17, 44);
  const card = <CurrentStep size={cardSize} stepNumber={stepIndex + 1} text={steps[stepIndex]} />;

  function renderRow(text: string, index: number): ReactNode {
    const status = index < stepIndex ? 'done' : index === stepIndex ? 'current' : 'waiting';
    return (
      <StepRow
        key={index}
        stepNumber={index + 1}
        text={text}
        status={status}
        fontSize={rowFontSize}
        onPress={() => onSelect(index)}
      />
    );
  }

  function scrollToCurrentStep({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: Math.max(layout.y - (height - layout.height) / 3, 0), animated: !reducedMotion });
  }

  return (
    <View style={styles.scene}>
      <View aria-hidden style={styles.progress}>
        {steps.map((_step, index) => (
          <View
            key={index}
            style={[styles.segment, { backgroundColor: colors[index <= stepIndex ? 'primary' : 'surfaceMuted'] }]}
          />
        ))}
      </View>
      <View style={styles.body}>
        {isSideBySide && card}
        <ScrollView ref={scrollRef} tabIndex={0} style={styles.list} contentContainerStyle={styles.rows}>
          {steps.slice(0, stepIndex).map(renderRow)}
          {/* The key mounts a new view for each step, since a browser reports no layout for a view that only moved. */}
          <View key={`current-${stepIndex}`} onLayout={scrollToCurrentStep}>
            {isSideBySide ? steps.slice(stepIndex, stepIndex + 1).map((text) => renderRow(text, stepIndex)) : card}
          </View>
          {steps.slice(stepIndex + 1).map((text, offset) => renderRow(text, stepIndex + 1 + offset))}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, gap: spacing.compact },
  progress: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: PROGRESS_HEIGHT, borderRadius: radius.pill },
  body: { flex: 1, flexDirection: 'row', gap: spacing.md },
  list: { flex: 1, outlineOffset: -2 },
  rows: { gap: spacing.sm },
});
