import { useTranslation } from 'react-i18next';

import { joinLineages } from '../../../domain/sync/copies';
import ConflictPanel from '../../components/sync/ConflictPanel';
import RefusedRow from '../../components/sync/RefusedRow';
import Contained from '../../components/ui/Contained';
import EmptyState from '../../components/ui/EmptyState';
import Loaded from '../../components/ui/Loaded';
import Panel from '../../components/ui/Panel';
import Screen from '../../components/ui/Screen';
import Section from '../../components/ui/Section';
import Txt from '../../components/ui/Txt';
import { useJustChanged } from '../../hooks/useJustChanged';
import { useToReview } from '../../store/conflicts';
import { useSession } from '../../store/session';

const MOST_SHOWN = 20;

export default function ConflictsScreen() {
  const { t } = useTranslation();
  const { account } = useSession();
  const toReview = useToReview();
  // A conflict can arrive by sync under a finger on its way down, with no first tap for the app's guard to go by.
  const paused = useJustChanged(toReview.currentData?.conflicts.map(joinLineages).join());
  return (
    <Screen title={t('sync:screen.title')} width="form">
      <Loaded query={toReview}>
        {({ conflicts, refused }) => (
          <>
            {conflicts.length + refused.length === 0 && (
              <EmptyState icon="check" title={t('sync:screen.none')} message={t('sync:screen.noneMessage')} />
            )}
            {conflicts.length > 0 && (
              <Txt tone="muted">{t(account ? 'sync:screen.intro' : 'sync:screen.introNoAccount')}</Txt>
            )}
            {conflicts.slice(0, MOST_SHOWN).map((conflict) => (
              <Contained key={conflict[0]?.id}>
                <ConflictPanel conflict={conflict} paused={paused} />
              </Contained>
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
