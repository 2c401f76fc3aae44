import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/domain/geometry';
import type { ForestColors } from '@/theme/sceneColors';

/** A fir of `TREE_HEIGHT`, standing on the origin. */
const TREE_PATH =
  'M0-64q2 0 3.5 3L14-44q1 3.5-3 4l9 15q1 4-3.5 4.5L26-6q1 4.5-4 6h-44q-5-1.5-4-6l9.5-14.5q-4.5-.5-3.5-4.5l9-15q-4-.5-3-4l10.5-17q1.5-3 3.5-3z';
const TREE_HEIGHT = 64;
const HEIGHT_VARIATIONS = [1, 0.8, 0.93, 0.74, 0.86];

interface ForestProps extends Size {
  colors: ForestColors;
  groundHeight: number;
}

/** Two rows of firs along the bottom of the parent, taller towards the edges, behind a low hill. */
export function Forest({ width, height, colors, groundHeight }: ForestProps): ReactNode {
  const maxTreeHeight = Math.min(height - groundHeight / 2, width * 0.62);
  const gapCount = 2 * Math.ceil(width / (maxTreeHeight * 0.66));
  const baseline = height - groundHeight / 2;

  function renderTree(index: number): ReactNode {
    const position = index / gapCount;
    const edgeFactor = 0.5 + Math.abs(position - 0.5);
    const scale =
      (maxTreeHeight / TREE_HEIGHT) * edgeFactor * (HEIGHT_VARIATIONS[index % HEIGHT_VARIATIONS.length] ?? 1);
    const fill = index % 2 === 0 ? colors.nearTrees : colors.farTrees;
    return (
      <Path
        key={index}
        d={TREE_PATH}
        fill={fill}
        transform={`translate(${position * width} ${baseline}) scale(${scale})`}
      />
    );
  }

  return (
    <View aria-hidden style={styles.forest}>
      <Svg width={width} height={height}>
        {range(1, gapCount + 1, 2).map(renderTree)}
        {range(0, gapCount + 1, 2).map(renderTree)}
        <Path
          d={`M0 ${height - groundHeight * 0.8}Q${width / 2} ${height - groundHeight * 1.3} ${width} ${height - groundHeight * 0.8}V${height}H0Z`}
          fill={colors.ground}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  forest: { position: 'absolute', left: 0, bottom: -1, pointerEvents: 'none' },
});
