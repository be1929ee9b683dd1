import { useTranslation } from 'react-i18next';

import CachedContent from '../../components/content/CachedContent';
import TipBody from '../../components/content/TipBody';
import Screen from '../../components/ui/Screen';
import Txt from '../../components/ui/Txt';
import type { ScreenProps } from '../../config/routes';
import { localDayText } from '../../i18n/localDay';
import { useTips } from '../../store/content';

export default function TipScreen({ route }: ScreenProps<'Tip'>) {
  const { t } = useTranslation();
  const query = useTips();
  const tip = query.data?.tips.find(({ id }) => id === route.params.tipId);
  return (
    <Screen title={t('content:tips.tip')} width="form">
      <CachedContent query={query}>
        {() =>
          tip && (
            <>
              <Txt variant="headline" heading={2}>
                {tip.title}
              </Txt>
              <Txt tone="muted" className="-mt-2">
                {localDayText(tip.publishedAt)}
              </Txt>
              <TipBody markdown={tip.bodyMarkdown} />
              <Txt variant="caption" tone="faint">
                {t('content:tips.notice')}
              </Txt>
            </>
          )
        }
      </CachedContent>
    </Screen>
  );
}
