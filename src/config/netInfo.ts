import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address to test the connection. The app needs only the system's own word.
NetInfo.configure({ reachabilityShouldRun: () => false });
