import { Linking } from 'react-native';

import { dialUri } from '../../domain/phone';
import { t } from '../i18n/i18n';
import { toast } from './toast';

/** Hands a number to the phone's dialler. A device without one says so. */
export function call(phone: string): void {
  Linking.openURL(dialUri(phone) ?? '').catch(() => toast(t('cards:show.cannotCall', { phone }), { failed: true }));
}
