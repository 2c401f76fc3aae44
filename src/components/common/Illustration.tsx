import type { ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { ILLUSTRATIONS, type IllustrationName } from '@/constants/illustrations';

import { AssetImage } from './AssetImage';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

interface IllustrationProps {
  name: IllustrationName;
  width: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

export function Illustration({ name, width, style }: IllustrationProps): ReactNode {
  const { source, aspectRatio } = ILLUSTRATIONS[name];

  return (
    <View style={[{ width, aspectRatio }, style]}>
      <AssetImage source={source} style={FILL_STYLE} />
    </View>
  );
}
