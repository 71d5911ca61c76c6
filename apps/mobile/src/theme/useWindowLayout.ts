import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;
const MAX_SIDE_PANEL_WIDTH = 372;
const MAX_SIDE_PANEL_FRACTION = 0.52;

interface WindowLayout {
  isTablet: boolean;
  /** On tablets and in landscape, the Viewer's controls and the sheets stand beside the canvas. Else null. */
  sidePanelWidth: number | null;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const hasSidePanel = isTablet || width > height;
  return {
    isTablet,
    sidePanelWidth: hasSidePanel
      ? Math.min(MAX_SIDE_PANEL_WIDTH, width * MAX_SIDE_PANEL_FRACTION)
      : null,
  };
}
