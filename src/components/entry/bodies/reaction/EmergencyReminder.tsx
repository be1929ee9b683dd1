import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { moveEntrySheet } from '../../../../store/entrySheet';
import Button from '../../../ui/Button';
import Notice from '../../../ui/Notice';
import FormPart from '../../parts/FormPart';

interface EmergencyReminderProps {
  childId: string;
}

/** The form steps aside for the allergy card, and is back as it was when the user returns to the screen behind it. */
export default function EmergencyReminder({ childId }: EmergencyReminderProps) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContainerRefContext);
  const leftRoute = useRef<string>(undefined);

  useEffect(
    () =>
      navigation?.addListener('state', () => {
        if (!leftRoute.current || navigation.getCurrentRoute()?.key !== leftRoute.current) return;
        leftRoute.current = undefined;
        moveEntrySheet('open');
      }),
    [navigation],
  );

  function showCard() {
    leftRoute.current = navigation?.getCurrentRoute()?.key;
    moveEntrySheet('aside');
    navigation?.navigate('ShowCard', { childId });
  }

  return (
    <FormPart urgent>
      <Notice tone="danger" icon="phone-alert-outline" message={t('reactions:emergency')}>
        <Button
          icon="card-account-details-outline"
          label={t('reactions:showCard')}
          onPress={showCard}
          className="max-w-full"
        />
      </Notice>
    </FormPart>
  );
}
