import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { allGiven, givenAt } from '../../../../../domain/entries/given';
import type { EntryForm } from '../../../../hooks/useEntryForm';
import type { Medicines } from '../../../../hooks/useKnownMedicines';
import { shortWhenText } from '../../../../i18n/entryText';
import { useDosesFor } from '../../../../store/reactions';
import Shortcut from '../../parts/Shortcut';
import MedicineGiven from './MedicineGiven';
import ReactionEnd from './ReactionEnd';

interface MedicineAndEndProps {
  form: EntryForm<'symptom'>;
  medicines: Medicines;
}

/** Two parts that open on request, and say what they hold while shut. No medicine is named until the user asks. */
export default function MedicineAndEnd({ form, medicines }: MedicineAndEndProps) {
  const { t } = useTranslation();
  const { startAt, endAt, timeZone } = form.fields;
  const saved = useDosesFor(form.start.id).currentData ?? [];
  const given = allGiven(saved, form.given);
  const [open, setOpen] = useState<{ medicine?: boolean; end?: boolean }>({});

  // What needs the user's eye opens by itself: a problem, or a dose that the reaction has moved away from.
  const moved = saved.length > 0 && startAt !== form.from?.startAt;
  if (!open.medicine && (form.problems.some(({ path }) => path.startsWith('given')) || moved)) {
    setOpen({ ...open, medicine: true });
  }
  if (!open.end && form.problem('endAt')) setOpen({ ...open, end: true });

  const when = (instant: string) => shortWhenText(Date.parse(instant), timeZone, form.now);
  // The time comes first: the app may have chosen it, and its field can be out of sight.
  const doses = given
    .filter(({ medicine, removed }) => medicine?.trim() && !removed)
    .map((one) => `${when(givenAt(one, form.fields))} · ${one.medicine}`);
  const parts = [
    { part: 'medicine', label: t('medicines:given.title'), tone: 'medicine', detail: doses.join(', ') },
    {
      part: 'end',
      label: t('reactions:end'),
      tone: 'symptom',
      detail: endAt && when(endAt),
    },
  ] as const;

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {parts.map(({ part, label, tone, detail }) => (
          <Shortcut
            key={part}
            icon={open[part] ? 'chevron-up' : detail ? 'check' : 'plus'}
            tone={tone}
            label={label}
            detail={detail}
            aria-expanded={Boolean(open[part])}
            onPress={() => setOpen({ ...open, [part]: !open[part] })}
            className={`!min-h-12 !py-1 ${part === 'end' ? 'basis-[6rem]' : 'basis-[10rem]'}`}
          />
        ))}
      </View>
      {open.end && <ReactionEnd form={form} />}
      {open.medicine && <MedicineGiven form={form} given={given} medicines={medicines} />}
    </>
  );
}
