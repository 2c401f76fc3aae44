import { LIGHT_COLORS } from './colors';

/** The tools' pictures face the students, and look the same in both themes. */
export const SCENE_COLORS = {
  highlight: LIGHT_COLORS.points,
  /** The moon, the stars, the wheel's studs, and the highlight in Calm mode. */
  softHighlight: '#FFE7A8',
  onHighlight: LIGHT_COLORS.onPoints,
  rays: '#1B4A36',
};

export interface ForestColors {
  farTrees: string;
  nearTrees: string;
  ground: string;
}

export const NIGHT_FOREST = { sky: '#143D2C', farTrees: '#1B4A36', nearTrees: '#25543F', ground: '#3B7A57' };
export const DAY_FOREST = { sky: '#FFE7A8', farTrees: '#EBD287', nearTrees: '#B9C573', ground: '#7FB069' };
/** Its ground continues into the controls of the timer and the stopwatch. */
export const SILHOUETTE_FOREST: ForestColors = {
  farTrees: '#113526',
  nearTrees: LIGHT_COLORS.inverseSurfaceDim,
  ground: LIGHT_COLORS.inverseSurfaceDim,
};
