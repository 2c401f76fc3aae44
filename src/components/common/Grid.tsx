import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/spacing';

interface GridProps extends Pick<ViewProps, 'role' | 'aria-label' | 'children'> {
  columnCount: number;
  gap?: number;
}

/** Equal columns. A child with `flexGrow: 1` fills the height of its row. */
export function Grid({ columnCount, gap = spacing.sm, children, ...viewProps }: GridProps): ReactNode {
  // Rounded down, since rounding errors in a sum of exactly 100% can wrap the last cell.
  const cellStyle = { width: `${Math.floor(10000 / columnCount) / 100}%`, padding: gap / 2 } as const;

  return (
    <View {...viewProps} style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={cellStyle}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
