import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CardContact } from '../../../domain/records/card';
import { call } from '../../services/call';
import IconDisc from '../ui/IconDisc';
import Tap from '../ui/Tap';
import Txt from '../ui/Txt';

interface CallRowProps {
  contact: CardContact;
}

export default function CallRow({ contact }: CallRowProps) {
  const { t } = useTranslation();
  return (
    <Tap
      aria-label={t('cards:show.call', contact)}
      accessibilityHint={contact.relationship}
      onPress={() => call(contact.phone)}
      className="flex-row items-center gap-3 rounded-card border border-divider bg-card p-4"
    >
      <View className="flex-1 gap-0.5">
        <Txt variant="title" tone="muted">
          {[contact.name, contact.relationship].filter(Boolean).join(' · ')}
        </Txt>
        <Txt variant="headline">{contact.phone}</Txt>
      </View>
      <IconDisc icon="phone" tone="action" size={48} />
    </Tap>
  );
}
