import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findMedicine, renamed, type Named } from '../../../../domain/entries/medicines';
import { MEDICINE_LIMITS } from '../../../../domain/records/fields';
import type { EntryForm } from '../../../hooks/useEntryForm';
import type { Medicines } from '../../../hooks/useKnownMedicines';
import { draftedText, lastGivenText, medicineProblemText } from '../../../i18n/medicineText';
import TextField from '../../ui/TextField';
import Txt from '../../ui/Txt';
import FormPart from '../parts/FormPart';

interface MedicineFieldsProps {
  form: Pick<EntryForm, 'now' | 'problem' | 'start'>;
  value: Named;
  /** Left out for a saved dose, whose name is only being corrected. */
  medicines?: Medicines;
  /** Where the form keeps the problems of a field. */
  pathOf?: (field: keyof Named) => string;
  onChange: (value: Named) => void;
}

/** A medicine's name and dose. A typed name that the diary knows is told when it was last given, as a tapped one is. */
export default function MedicineFields(props: MedicineFieldsProps) {
  const { form, value, medicines, pathOf = (field) => field, onChange } = props;
  const { t } = useTranslation();
  const { known = [], offered = [] } = medicines ?? {};
  // The list says it too, but is out of sight while the keyboard is up.
  const [typed, setTyped] = useState(false);
  const last = findMedicine(known, value.medicine)?.last;
  const drafted = medicines && draftedText(value.medicine ?? '', form.start.draftedDoses, form.now);
  const earlier = [last && lastGivenText(last, form.now), drafted].filter(Boolean).join('\n');
  return (
    <>
      <FormPart path={pathOf('medicine')}>
        <TextField
          label={t('medicines:medicine')}
          value={value.medicine ?? ''}
          limit={MEDICINE_LIMITS.name}
          error={medicineProblemText(form.problem(pathOf('medicine')))}
          onChangeText={(name) => {
            setTyped(true);
            onChange(renamed(value, name, known));
          }}
          autoCorrect={false}
        />
        {earlier && (typed || !findMedicine(offered, value.medicine)) ? (
          <Txt role="status" tone="caution">
            {earlier}
          </Txt>
        ) : null}
      </FormPart>
      <FormPart path={pathOf('dose')}>
        <TextField
          label={t('medicines:dose')}
          placeholder={t('medicines:optional')}
          value={value.dose ?? ''}
          limit={MEDICINE_LIMITS.dose}
          error={medicineProblemText(form.problem(pathOf('dose')))}
          onChangeText={(dose) => onChange({ dose: dose || undefined })}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormPart>
    </>
  );
}
