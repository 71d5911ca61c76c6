import { useNavigation } from '@react-navigation/native';
import Image from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';

import { hideMessage, showMessage } from '../../components/messages/showMessage';
import type { MenuItem } from '../../components/screen/Menu';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useServices } from '../../contexts/ServicesContext';
import { useLibraryStore, useRenderer } from '../../contexts/StoreContext';
import { getDisplayBaseName } from '../../designs/designText';
import { useDeleteDesign } from '../../designs/useDeleteDesign';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { useGoBack } from '../../navigation/useGoBack';
import { shareOutgoingFile } from '../../storage/outgoingFiles';
import { useRotateDesign } from './useRotateDesign';

const SHARED_IMAGE_SIZE_PX = 2048;
const PROGRESS_MESSAGE_DURATION_MS = 60_000;

export function useViewerMenu(onRename: () => void): MenuItem[] {
  const navigation = useNavigation();
  const services = useServices();
  const renderer = useRenderer();
  const { design, renderSource } = useOpenDesign();
  const updateDesign = useLibraryStore((state) => state.updateDesign);
  const rotateDesign = useRotateDesign();
  const deleteDesign = useDeleteDesign();
  const goBack = useGoBack();
  const shareAction = useAsyncAction();

  async function shareImage(): Promise<void> {
    showMessage({ text: 'Preparing the image…', durationMs: PROGRESS_MESSAGE_DURATION_MS });
    const bytes = await renderer.renderPng({
      source: renderSource,
      fabricHex: design.fabricHex,
      sizePx: SHARED_IMAGE_SIZE_PX,
      priority: 'interactive',
    });
    hideMessage();
    await shareOutgoingFile(services, {
      baseName: getDisplayBaseName(design),
      extension: 'png',
      mimeType: 'image/png',
      bytes,
    });
  }

  function deleteAndGoBack(): void {
    if (deleteDesign(design.id)) goBack();
  }

  const resetRotationItem = {
    label: 'Undo turn',
    icon: Undo,
    onPress: () => updateDesign(design.id, { rotationDegrees: 0 }),
  };
  return [
    { label: 'Turn 90°', icon: RotateCw, onPress: rotateDesign },
    ...(design.rotationDegrees === 0 ? [] : [resetRotationItem]),
    {
      label: 'Share image',
      icon: Image,
      onPress: () => shareAction.run(shareImage, "Couldn't share the image. Try again."),
    },
    { label: 'Rename', icon: Pencil, onPress: onRename },
    { label: 'Settings', icon: Settings, onPress: () => navigation.navigate('Settings') },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteAndGoBack },
  ];
}
