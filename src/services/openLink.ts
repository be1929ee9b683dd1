import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import { isWebLink } from '../../domain/content/schemas';
import { dialUri } from '../../domain/phone';
import { t } from '../i18n/i18n';
import { toast } from './toast';

const sayFailed = () => toast(t('content:linkFailed'), { failed: true });

/** Opens an editor's link in the browser, if it is a web link. */
export function openWebLink(link: string): void {
  if (!isWebLink(link)) return sayFailed();
  openBrowserAsync(link, { windowFeatures: { noopener: true } }).catch(sayFailed);
}

export function call(phone: string): void {
  openURL(dialUri(phone) ?? '').catch(sayFailed);
}
