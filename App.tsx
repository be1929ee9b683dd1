import './global.css';
import './src/i18n/i18n';

import { reloadAppAsync } from 'expo';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import ErrorBoundary from './src/components/shell/ErrorBoundary';
import Trouble from './src/components/shell/Trouble';
import Shell from './src/navigation/Shell';
import { store } from './src/store/store';

export default function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <Provider store={store}>
        <ErrorBoundary instead={() => <Trouble reason="crash" onRetry={reloadAppAsync} />}>
          <Shell />
        </ErrorBoundary>
      </Provider>
    </SafeAreaProvider>
  );
}
