import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Closes the calling page. A second tap, when the page has lost the focus, closes nothing more. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
