import Constants from 'expo-constants';

import { t } from '../../i18n/i18n';

/** iOS gives the kind of device, or its owner's name for it. Android gives a model, often only as a code. */
export function deviceName(): string | undefined {
  const name = Constants.deviceName;
  return name && Constants.platform?.android ? t('devices:android', { model: name }) : name;
}
