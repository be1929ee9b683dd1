import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { accountFailureText } from '../../store/accountText';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import type { IconName } from '../ui/Icon';
import IconDisc from '../ui/IconDisc';
import Txt from '../ui/Txt';

interface WayInRowProps {
  icon: IconName;
  name: string;
  details: string[];
  onRemove: () => Promise<unknown>;
}

/** A device or a passkey. */
export default function WayInRow({ icon, name, details, onRemove }: WayInRowProps) {
  const { t } = useTranslation();
  const removing = useAction(onRemove, accountFailureText);
  return (
    <View role="listitem" className="gap-2">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <IconDisc icon={icon} />
        <View className="min-w-32 flex-1 gap-0.5">
          <Txt variant="strong">{name}</Txt>
          {details.map((line) => (
            <Txt key={line} tone="muted">
              {line}
            </Txt>
          ))}
        </View>
        <Button
          kind="danger"
          label={t('devices:remove')}
          aria-label={t('devices:removeLabel', { what: [name, ...details].join(', ') })}
          busy={removing.busy}
          onPress={() => removing.run()}
        />
      </View>
      <ErrorText message={removing.error} />
    </View>
  );
}
