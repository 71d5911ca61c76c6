import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';

import { showMessage } from '../../components/messages/showMessage';
import type { MenuItem } from '../../components/screen/Menu';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useServices } from '../../contexts/ServicesContext';

export function useLibraryMenu(): MenuItem[] {
  const navigation = useNavigation();
  const services = useServices();
  const linkAction = useAsyncAction();
  const { rateUrl, feedbackUrl } = services.buildConfiguration;

  function openLink(url: string | null): void {
    if (url === null)
      showMessage({ text: "This link isn't available in this version of Tambour." });
    else
      linkAction.run(
        () => services.openLink(url),
        "Couldn't open the link. Check your connection and try again.",
      );
  }

  return [
    { label: 'Settings', icon: Settings, onPress: () => navigation.navigate('Settings') },
    { label: 'Rate Tambour', icon: Star, onPress: () => openLink(rateUrl) },
    { label: 'Send feedback', icon: MessageSquare, onPress: () => openLink(feedbackUrl) },
  ];
}
