import SignInScreen from '../../screens/welcome/SignInScreen';
import WelcomeScreen from '../../screens/welcome/WelcomeScreen';
import type { Routes } from './types';

export default {
  Welcome: { path: 'welcome', component: WelcomeScreen },
  SignIn: { path: 'sign-in', component: SignInScreen },
} satisfies Routes;
