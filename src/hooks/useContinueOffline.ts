import { useNavigation } from '@react-navigation/native';

import { changeSettings } from '../store/store';

export function useContinueOffline(): () => void {
  const navigation = useNavigation();
  return () => {
    changeSettings({ welcomed: true });
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}
