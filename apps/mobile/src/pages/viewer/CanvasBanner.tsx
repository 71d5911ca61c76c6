import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '../../components/Banner';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';

/** A banner above the canvas. Its text scale is limited, so that the design stays visible. */
export function CanvasBanner(props: BannerProps): ReactElement {
  return <Banner {...props} maxFontScale={MAX_BAR_FONT_SCALE} />;
}
