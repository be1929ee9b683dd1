// A browser has no keychain: tokens are kept in this origin's storage.
export { keepText as keepToken, loadText as loadToken } from './lastingText';
