import type { TextStyle } from 'react-native';

import frauncesSemiBold from '../../assets/fonts/Fraunces-SemiBold.ttf';
import interMedium from '../../assets/fonts/Inter-Medium.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';

export const FONT_ASSETS = {
  'Fraunces-SemiBold': frauncesSemiBold,
  'Inter-Regular': interRegular,
  'Inter-Medium': interMedium,
  'Inter-SemiBold': interSemiBold,
};

function createTextStyle(
  fontFamily: keyof typeof FONT_ASSETS,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

export const TEXT_VARIANTS = {
  display: createTextStyle('Fraunces-SemiBold', 34, 42),
  title: createTextStyle('Fraunces-SemiBold', 22, 28),
  figure: createTextStyle('Fraunces-SemiBold', 20, 26),
  heading: createTextStyle('Inter-SemiBold', 17, 22),
  body: createTextStyle('Inter-Regular', 16, 22),
  bodyStrong: createTextStyle('Inter-SemiBold', 16, 22),
  label: createTextStyle('Inter-Medium', 14, 20),
  caption: createTextStyle('Inter-Regular', 14, 20),
  captionStrong: createTextStyle('Inter-SemiBold', 14, 20),
  tag: createTextStyle('Inter-SemiBold', 12, 16),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Text scale limit for bars and large titles, which would otherwise leave no room for content. */
export const MAX_BAR_FONT_SCALE = 1.35;
