import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';

const SIZE = 144;
/** The blank margin that scanners need, in modules. */
const QUIET_ZONE_WIDTH = 3;

/** Dark on white in both themes, since some scanners cannot read an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { colors } = useDesignTokens();
  const { data: rows, size: moduleCount } = encode(text, { border: QUIET_ZONE_WIDTH });
  const path = rows.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');

  return (
    <View accessible role="img" aria-label={label} style={[styles.code, { backgroundColor: colors.onInverseSurface }]}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={colors.inverseSurface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { borderRadius: radius.sm },
});
