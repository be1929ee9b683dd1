import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type shell from '../../i18n/en/shell';
import Button from '../ui/Button';
import IconDisc from '../ui/IconDisc';
import Txt from '../ui/Txt';

interface TroubleProps {
  reason: keyof typeof shell.trouble;
  onRetry?: () => void;
}

/** Takes the whole window when the app cannot go on. */
export default function Trouble({ reason, onRetry }: TroubleProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      role="main"
      className="flex-1 bg-screen"
      contentContainerClassName="grow items-center justify-center gap-4 p-8"
    >
      <IconDisc icon="alert-outline" size={56} />
      <Txt variant="headline" heading={1} className="text-center">
        {t(`shell:trouble.${reason}.title`)}
      </Txt>
      <Txt role="alert" tone="muted" className="max-w-[420px] text-center">
        {t(`shell:trouble.${reason}.message`)}
      </Txt>
      {onRetry && <Button kind="main" label={t('shell:reload')} onPress={onRetry} />}
    </ScrollView>
  );
}
