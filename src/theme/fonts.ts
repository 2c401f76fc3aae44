import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

import { FONT_FAMILIES } from './typography';

export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: AtkinsonHyperlegible_400Regular,
  [FONT_FAMILIES.bold]: AtkinsonHyperlegible_700Bold,
  [FONT_FAMILIES.numeral]: Nunito_800ExtraBold,
};
