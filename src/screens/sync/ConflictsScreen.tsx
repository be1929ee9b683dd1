import { useTranslation } from 'react-i18next';

import ConflictPanel from '../../components/sync/ConflictPanel';
import RefusedRow from '../../components/sync/RefusedRow';
import EmptyState from '../../components/ui/EmptyState';
import Loaded from '../../components/ui/Loaded';
import Panel from '../../components/ui/Panel';
import Screen from '../../components/ui/Screen';
import Section from '../../components/ui/Section';
import Txt from '../../components/ui/Txt';
import { useToReview } from '../../store/conflicts';

const MOST_SHOWN = 20;

export default function ConflictsScreen() {
  const { t } = useTranslation();
  const toReview = useToReview();
  return (
    <Screen title={t('sync:screen.title')} width="form">
      <Loaded query={toReview}>
        {({ conflicts, refused }) => (
          <>
            {conflicts.length + refused.length === 0 && (
              <EmptyState icon="check" title={t('sync:screen.none')} message={t('sync:screen.noneMessage')} />
            )}
            {conflicts.length > 0 && <Txt tone="muted">{t('sync:screen.intro')}</Txt>}
            {conflicts.slice(0, MOST_SHOWN).map((conflict) => (
              <ConflictPanel key={conflict[0]?.id} conflict={conflict} />
            ))}
            {conflicts.length > MOST_SHOWN && (
              <Txt tone="muted">{t('sync:screen.more', { count: conflicts.length - MOST_SHOWN })}</Txt>
            )}
            {refused.length > 0 && (
              <Section title={t('sync:screen.refusedTitle')}>
                <Txt tone="muted" className="px-1">
                  {t('sync:screen.refusedHint')}
                </Txt>
                <Panel flush>
                  {refused.map((each) => (
                    <RefusedRow key={each.record.id} refused={each} />
                  ))}
                </Panel>
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
