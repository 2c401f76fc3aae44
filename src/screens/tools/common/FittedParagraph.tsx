import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/components/common/AppText';
import type { Size } from '@/domain/geometry';
import { fitParagraph } from '@/domain/paragraphFit';

/** Only a very long word in a small box shrinks this far. */
const MIN_FONT_SIZE = 9;

interface FittedParagraphProps extends Omit<AppTextProps, 'children' | 'fontSize'> {
  text: string;
  box: Size;
  maxFontSize: number;
}

/** Bold text at the largest size at which it wraps inside `box`. */
export function FittedParagraph({ text, box, maxFontSize, style, ...textProps }: FittedParagraphProps): ReactNode {
  const fontSize = fitParagraph(text, box, { min: MIN_FONT_SIZE, max: maxFontSize });

  return (
    <AppText bold align="center" {...textProps} fontSize={fontSize} style={[{ width: box.width }, style]}>
      {text}
    </AppText>
  );
}
