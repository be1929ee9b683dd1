import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Given } from '../../../../../domain/entries/given';
import { sameMedicine, type KnownMedicine, type Named } from '../../../../../domain/entries/medicines';
import { isoOf } from '../../../../../domain/entries/values';
import { minuteOf } from '../../../../../domain/time/picking';
import type { EntryForm } from '../../../../hooks/useEntryForm';
import type { Medicines } from '../../../../hooks/useKnownMedicines';
import { newId } from '../../../../store/records';
import Button from '../../../ui/Button';
import FormPart from '../../parts/FormPart';
import MedicineOptions from '../MedicineOptions';
import GivenDose from './GivenDose';

interface MedicineGivenProps {
  form: EntryForm<'symptom'>;
  /** The saved doses and the form's own. */
  given: Given[];
  medicines: Medicines;
}

const newGiven = ({ medicine, dose }: Named = {}): Given => ({
  id: newId(),
  medicine,
  dose,
  addedAt: isoOf(minuteOf(Date.now())),
});

/** The Medicine entries that are saved with a reaction. */
export default function MedicineGiven({ form, given, medicines }: MedicineGivenProps) {
  const { t } = useTranslation();
  const { offered } = medicines;
  const changes = form.given ?? [];
  // With nothing to tap, a name can be typed at once.
  const [blank] = useState(newGiven);
  const shown = given.length + offered.length > 0 ? given : [blank];

  const put = (one: Given) =>
    form.give(
      changes.some(({ id }) => id === one.id)
        ? changes.map((old) => (old.id === one.id ? one : old))
        : [...changes, one],
    );
  const drop = (gone: Given[]) => form.give(changes.filter((one) => !gone.includes(one)));
  const unsaved = ({ name }: KnownMedicine) =>
    changes.filter(({ from, medicine = '' }) => !from && sameMedicine(medicine, name));

  const panel = (one: Given, index: number) => (
    <GivenDose
      key={one.id}
      form={form}
      given={one}
      place={index + 1}
      medicines={medicines}
      onChange={(more) => put({ ...one, ...more })}
      onRepeat={() => put(newGiven(one))}
      onRemove={() => (one.from ? put({ ...one, removed: true }) : drop([one]))}
    />
  );

  return (
    <>
      {shown.map((one, index) => one.from && panel(one, index))}
      {offered.length > 0 && (
        <FormPart urgent={given.length === 0}>
          <MedicineOptions
            medicines={offered}
            form={form}
            isChosen={(medicine) => unsaved(medicine).length > 0}
            onPress={(medicine) =>
              unsaved(medicine).length > 0
                ? drop(unsaved(medicine))
                : put(newGiven({ medicine: medicine.name, dose: medicine.dose }))
            }
          />
        </FormPart>
      )}
      {shown.map((one, index) => !one.from && panel(one, index))}
      {shown.every(({ medicine }) => medicine) && (
        <Button icon="plus" label={t('medicines:given.other')} onPress={() => put(newGiven())} />
      )}
    </>
  );
}
