import './src/config/netInfo';
import './src/config/zod';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App from './App';
import { launch } from './src/store/startup/launch';

void preventAutoHideAsync();
void launch();
registerRootComponent(App);
