import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  delaysOf,
  exposuresBefore,
  LISTED_MS,
  TRACED_MS,
  type Delay,
  type Serving,
} from '../../../../../domain/entries/exposures';
import { withFoods } from '../../../../../domain/entries/foods';
import { findMedicine, type KnownMedicine } from '../../../../../domain/entries/medicines';
import { sameSpelling } from '../../../../../domain/fold';
import { suspectFields, suspectsOf } from '../../../../../domain/records/eventParts';
import type { EntryForm } from '../../../../hooks/useEntryForm';
import { delayText } from '../../../../i18n/reactionText';
import Chip from '../../../ui/Chip';
import ChipGroup from '../../../ui/ChipGroup';
import Txt from '../../../ui/Txt';
import Option from '../../parts/Option';
import TypedListField from './TypedListField';

const AT_FIRST = 8;

interface SuspectedFoodsProps {
  form: EntryForm<'symptom'>;
  servings: Serving[];
  medicines: KnownMedicine[];
}

/** Foods in order of time alone, none singled out: the app names no cause. A tap makes one a suspected food. */
export default function SuspectedFoods({ form, servings, medicines }: SuspectedFoodsProps) {
  const { t } = useTranslation();
  const [all, setAll] = useState(false);
  const { startAt } = form.fields;
  const suspects = suspectsOf(form.fields);
  // A medicine may have been written down as a meal.
  const eaten = exposuresBefore(servings, startAt, LISTED_MS).filter(({ food }) => !findMedicine(medicines, food));
  const traced = exposuresBefore(servings, startAt, TRACED_MS);
  const listed = (all || eaten.length <= AT_FIRST + 1 ? eaten : eaten.slice(0, AT_FIRST)).map(({ food }) => food);
  const foods = withFoods(listed, suspects);
  const hidden = eaten.filter(({ food }) => !foods.some((one) => sameSpelling(one, food))).length;

  function delayLines(food: string) {
    const counted = (delay: Delay) =>
      delay.earlier > 0 ? t('reactions:earlier', { delay: delayText(delay), count: delay.earlier }) : delayText(delay);
    const recent = delaysOf(food, eaten);
    const lines = recent.length > 0 ? recent.map(counted) : delaysOf(food, traced).map(delayText);
    return lines.map((line) => ({ text: line.charAt(0).toUpperCase() + line.slice(1) }));
  }

  return (
    <>
      {foods.length > 0 && (
        <ChipGroup label={t(eaten.length > 0 ? 'reactions:suspects' : 'reactions:suspected')}>
          {foods.map((food) => {
            const others = suspects.filter((one) => !sameSpelling(one, food));
            const chosen = others.length < suspects.length;
            return (
              <Option
                key={food}
                role="checkbox"
                tone="symptom"
                label={food}
                lines={delayLines(food)}
                chosen={chosen}
                onPress={() => form.set(suspectFields(chosen ? others : [...suspects, food]))}
              />
            );
          })}
          {hidden > 0 && (
            <Chip
              label={t('reactions:moreFoods', { count: hidden })}
              endIcon="chevron-down"
              onPress={() => setAll(true)}
            />
          )}
        </ChipGroup>
      )}
      <TypedListField
        form={form}
        path="suspectedFood"
        label={t('reactions:suspectedFood')}
        addLabel={t('reactions:addSuspect')}
      />
      {eaten.length === 0 && (
        <Txt variant="caption" tone="faint" className="-mt-2">
          {t('reactions:nothingEaten')}
        </Txt>
      )}
    </>
  );
}
