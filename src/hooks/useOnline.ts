import { useNetInfo } from '@react-native-community/netinfo';

export const useOnline = (): boolean => useNetInfo().isConnected !== false;
