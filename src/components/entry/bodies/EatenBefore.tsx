import { useTranslation } from 'react-i18next';

import { lastTaken } from '../../../../domain/entries/foods';
import { fold } from '../../../../domain/fold';
import { MINUTE } from '../../../../domain/time/calendar';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { durationText } from '../../../i18n/dates';
import type { Feed } from '../../../store/entries';
import ChipGroup from '../../ui/ChipGroup';
import Txt from '../../ui/Txt';
import Shortcut from '../parts/Shortcut';
import { feedNames } from './feedNames';

interface EatenBeforeProps {
  form: EntryForm<'symptom'>;
  feeds: Feed[];
}

/** Foods in order of time alone, none singled out: the app names no cause. A tap makes one the suspected food. */
export default function EatenBefore({ form, feeds }: EatenBeforeProps) {
  const { t } = useTranslation();
  const { startAt, suspectedFood = '' } = form.fields;
  const foods = lastTaken(
    feeds.flatMap((feed) => feedNames(feed).map((food) => ({ food, atMs: Date.parse(feed.startAt) }))),
  );
  if (foods.length === 0) return <Txt tone="muted">{t('forms:symptom.nothingEaten')}</Txt>;

  return (
    <ChipGroup single label={t('forms:symptom.eaten')}>
      {foods.map(({ food, atMs, earlier }) => {
        const ms = Date.parse(startAt) - atMs;
        const delay = ms < MINUTE ? t('forms:symptom.sameTime') : t('forms:symptom.before', { span: durationText(ms) });
        const chosen = fold(food) === fold(suspectedFood);
        return (
          <Shortcut
            key={food}
            role="radio"
            icon={chosen ? 'radiobox-marked' : 'radiobox-blank'}
            tone="symptom"
            label={food}
            detail={earlier > 0 ? t('forms:symptom.earlier', { delay, count: earlier }) : delay}
            chosen={chosen}
            onPress={() => form.set({ suspectedFood: chosen ? undefined : food })}
          />
        );
      })}
    </ChipGroup>
  );
}
