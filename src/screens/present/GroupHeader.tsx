import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/components/common/FittedText';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { Rectangle } from '@/domain/geometry';
import type { Group } from '@/domain/types';

/** A null `group` heads the students who are in no group. */
export function GroupHeader({ group, frame }: { group: Group | null; frame: Rectangle }): ReactNode {
  const { colors, accents } = useDesignTokens();
  const backgroundColor = group ? accents[group.colour].strong : colors.primary;

  return (
    <View style={[styles.header, frame, { backgroundColor, borderRadius: frame.height * 0.3 }]}>
      <FittedText
        role="heading"
        aria-level={2}
        text={group?.name ?? 'No group'}
        box={{ width: frame.width * 0.9, height: frame.height * 0.86 }}
        maxFontSize={frame.height * 0.5}
        color="onPrimary"
        align="center"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
