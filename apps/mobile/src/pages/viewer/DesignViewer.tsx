import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { RenameDialog } from '../../components/RenameDialog';
import { Screen } from '../../components/screen/Screen';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { CanvasArea } from './CanvasArea';
import { PlayerPanel } from './player/PlayerPanel';
import { usePlayback } from './player/usePlayback';
import { SideThreadList } from './SideThreadList';
import { StatusStrip } from './StatusStrip';
import { useViewerMenu } from './useViewerMenu';
import { ViewerToolbar } from './ViewerToolbar';

export function DesignViewer(): ReactElement {
  const styles = useStyles();
  const { design, pattern, threads } = useOpenDesign();
  const { playback, openPlayer, closePlayer } = usePlayback(pattern);
  const { sidePanelWidth } = useWindowLayout();
  const [isRenaming, setIsRenaming] = useState(false);
  const [controlsHeight, setControlsHeight] = useState(0);
  const menuItems = useViewerMenu(() => setIsRenaming(true));
  const hasSidePanel = sidePanelWidth !== null;
  const bottomControlsHeight = hasSidePanel ? 0 : controlsHeight;

  return (
    <Screen
      title={design.displayName}
      menuItems={menuItems}
      bottomControlsHeight={bottomControlsHeight}
    >
      <View style={[styles.body, hasSidePanel && styles.sideBySide]}>
        <CanvasArea controlsHeight={bottomControlsHeight} playback={playback} />
        <View
          onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
          style={hasSidePanel ? [styles.sidePanel, { width: sidePanelWidth }] : styles.bottomPanel}
        >
          {hasSidePanel && <SideThreadList />}
          <ScrollView bounces={false} style={styles.controls}>
            {playback ? (
              <PlayerPanel playback={playback} threads={threads} onDone={closePlayer} />
            ) : (
              <>
                <StatusStrip />
                <ViewerToolbar onPlay={openPlayer} />
              </>
            )}
          </ScrollView>
        </View>
      </View>
      {isRenaming && <RenameDialog design={design} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  bottomPanel: { maxHeight: '55%' },
  sidePanel: { justifyContent: 'center', borderTopWidth: 1, borderTopColor: colors.border },
  controls: { flexGrow: 0 },
}));
