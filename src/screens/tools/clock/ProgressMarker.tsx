import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { radius } from '@/theme/radius';

import { useHighlightColor } from '../common/useHighlightColor';

interface ProgressMarkerProps {
  avatarId: string;
  size: number;
  /** From the centre of the parent. */
  offset: { x: number; y: number };
}

export function ProgressMarker({ avatarId, size, offset }: ProgressMarkerProps): ReactNode {
  const backgroundColor = useHighlightColor();
  const transform = [{ translateX: offset.x }, { translateY: offset.y }];

  return (
    <View style={[styles.marker, { padding: size * 0.05, backgroundColor, transform }]}>
      <Avatar avatarId={avatarId} size={size * 0.9} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', borderRadius: radius.pill },
});
