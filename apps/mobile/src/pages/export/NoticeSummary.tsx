import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from '../../components/Text';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import type { ExportNotice } from './exportNotices';

/** In a shorter window, the format list pushes the notices off screen. */
const MIN_FULL_WINDOW_HEIGHT = 700;

/** Repeats the first notice beside the buttons, so that nobody exports without having seen it. */
export function NoticeSummary({
  notices,
}: {
  notices: readonly ExportNotice[];
}): ReactElement | null {
  const { height, fontScale } = useWindowDimensions();
  if (notices.length === 0 || height / fontScale >= MIN_FULL_WINDOW_HEIGHT) return null;
  const [{ title, tone }, ...otherNotices] = notices;
  return (
    <Text
      variant="label"
      color={tone === 'error' ? 'error' : 'warning'}
      isCentered
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      // Screen readers announce the notices themselves.
      aria-hidden
    >
      {otherNotices.length > 0 ? `${title} (+${otherNotices.length} more)` : title}
    </Text>
  );
}
