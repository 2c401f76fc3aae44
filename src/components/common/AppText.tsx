import { Children, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import type { ColorName } from '@/theme/colors';
import { FONT_FAMILIES, type TextVariant } from '@/theme/typography';

/** A count, time or price that stands alone: "+2", "9:38" and "£4.99", but not "4B". */
const NUMBER_PATTERN = /([+£$€]?\b\d+(?:[.,:/]\d+)*\b%?)/;
const LINE_HEIGHT_RATIO = 1.2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  align?: TextStyle['textAlign'];
  /** For text that is fitted to its box. It replaces the variant's size and ignores the text size settings. */
  fontSize?: number;
}

function styleNumbers(child: ReactNode): ReactNode {
  if (typeof child !== 'string' && typeof child !== 'number') return child;
  // The digits of an email address are no count.
  if (String(child).includes('@')) return child;
  // Splitting on a capturing group puts the matches at the odd indexes.
  return String(child)
    .split(NUMBER_PATTERN)
    .map((part, index) =>
      index % 2 === 0 ? (
        part
      ) : (
        <Text key={index} style={styles.numeral}>
          {part}
        </Text>
      ),
    );
}

/** All of the app's text. Numbers are set in the numeral font, also inside a sentence. */
export function AppText({
  variant = 'body',
  color = 'text',
  bold,
  align,
  fontSize,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, typography } = useDesignTokens();
  const isNumber = typeof children === 'number';

  return (
    <Text
      allowFontScaling={fontSize === undefined}
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        bold && styles.bold,
        isNumber && styles.numeral,
        fontSize !== undefined && { fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) },
        style,
      ]}
    >
      {isNumber ? children : Children.map(children, styleNumbers)}
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: FONT_FAMILIES.bold },
  numeral: { fontFamily: FONT_FAMILIES.numeral },
});
