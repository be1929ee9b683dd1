import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';

interface NewCardButtonProps {
  childId: string;
}

export default function NewCardButton({ childId }: NewCardButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind="main"
      icon="plus"
      label={t('cards:newCard')}
      onPress={() => navigation.navigate('CardEditor', { childId })}
    />
  );
}
