import { useDesignTokens } from '@/context/AppearanceContext';
import { SCENE_COLORS } from '@/theme/sceneColors';

/** The amber of the tools' dark panels. `colors.points` is too dark for them in the dark theme's Calm mode. */
export function useHighlightColor(): string {
  return useDesignTokens().reducedStimulation ? SCENE_COLORS.softHighlight : SCENE_COLORS.highlight;
}
