import { useNavigation } from '@react-navigation/native';

/** What follows a question about leaving the account: Welcome, if the user `left`. */
export function useToWelcome() {
  const navigation = useNavigation();
  return (left: boolean) => left && navigation.reset({ routes: [{ name: 'Welcome' }] });
}
