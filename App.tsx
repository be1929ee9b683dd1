import './global.css';
import './src/i18n/i18n';

import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import ErrorBoundary from './src/components/shell/ErrorBoundary';
import Shell from './src/navigation/Shell';
import { store } from './src/store/store';

export default function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <Provider store={store}>
        <ErrorBoundary>
          <Shell />
        </ErrorBoundary>
      </Provider>
    </SafeAreaProvider>
  );
}
