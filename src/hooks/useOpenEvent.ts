import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenEvent() {
  const navigation = useNavigation();
  return useCallback((eventId: string) => navigation.navigate('Event', { eventId }), [navigation]);
}
