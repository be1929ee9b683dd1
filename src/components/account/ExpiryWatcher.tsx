import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSession } from '../../store/session';

/** Opens Sign in at the moment that the server refuses the token. What was on screen stays behind it. */
export default function ExpiryWatcher() {
  const navigation = useNavigation();
  const refused = useSession().justRefused;
  useEffect(() => {
    if (refused) navigation.navigate('SignIn');
  }, [navigation, refused]);
  return null;
}
