import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/geometry';
import { FITTED_LINE_HEIGHT, fitText } from '@/domain/textFit';

import { AppText, type AppTextProps } from './AppText';

interface FittedTextProps extends Pick<AppTextProps, 'color' | 'align' | 'bold' | 'role'> {
  text: string;
  box: Size;
  maxFontSize: number;
}

/** Shows all of `text` inside `box`, shrinking it or breaking it into two lines. */
export function FittedText({ text, box, maxFontSize, bold = true, ...textProps }: FittedTextProps): ReactNode {
  const { lines, fontSize } = fitText(text, box, maxFontSize);

  return (
    <View style={[styles.box, box]}>
      <AppText
        {...textProps}
        bold={bold}
        fontSize={fontSize}
        style={lines.length > 1 && { lineHeight: fontSize * FITTED_LINE_HEIGHT }}
      >
        {lines.join('\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
});
