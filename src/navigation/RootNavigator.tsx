import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import ExpiryWatcher from '../components/account/ExpiryWatcher';
import EntrySheet from '../components/entry/EntrySheet';
import { rootNavigation } from '../services/navigation';
import { useSettings } from '../store/store';
import { palette } from '../theme/tokens';
import { linking } from './linking';
import { onceOpen } from './onceOpen';
import { stackRoutes } from './routes/all';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();
const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.screen } };

function RootNavigator() {
  const { t } = useTranslation();
  const { welcomed } = useSettings();
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('common:appName') }}
    >
      <EntrySheet>
        <Stack.Navigator initialRouteName={welcomed ? 'Tabs' : 'Welcome'} screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {Object.entries(stackRoutes).map(([name, { component }]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} layout={onceOpen} />
          ))}
        </Stack.Navigator>
      </EntrySheet>
      <ExpiryWatcher />
    </NavigationContainer>
  );
}

export default memo(RootNavigator);
