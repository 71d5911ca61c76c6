import type { ReactElement } from 'react';

import { useOpenDesignStore } from '../../contexts/StoreContext';
import { DAMAGED_FILE_MESSAGE, describePreviewOnly } from '../../designs/designText';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { CanvasBanner } from './CanvasBanner';
import { HoopFitBanner } from './HoopFitBanner';

export function ViewerBanners(): ReactElement {
  const { design } = useOpenDesign();
  const markers = useOpenDesignStore((state) => state.markers);
  const setMarkers = useOpenDesignStore((state) => state.setMarkers);
  const isSheetOpen = useOpenDesignStore((state) => state.sheetHeight > 0);

  return (
    <>
      {markers && (
        <CanvasBanner
          tone="accent"
          title={markers.label}
          action={{ label: 'Hide', onPress: () => setMarkers(null) }}
        />
      )}
      <HoopFitBanner isCompact={isSheetOpen} />
      {design.parseState === 'damaged' && !isSheetOpen && (
        <CanvasBanner
          tone="warning"
          title={DAMAGED_FILE_MESSAGE}
          description="Only the stitches that could be read are shown."
        />
      )}
      {design.parseState === 'previewOnly' && !isSheetOpen && (
        <CanvasBanner
          tone="accent"
          title="Preview only"
          description={describePreviewOnly(design)}
        />
      )}
    </>
  );
}
