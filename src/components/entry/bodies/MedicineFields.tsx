import { useTranslation } from 'react-i18next';

import { findMedicine, renamed, type KnownMedicine, type Named } from '../../../../domain/entries/medicines';
import { MEDICINE_LIMITS } from '../../../../domain/records/fields';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { lastGivenText, medicineProblemText } from '../../../i18n/medicineText';
import TextField from '../../ui/TextField';
import Txt from '../../ui/Txt';
import FormPart from '../parts/FormPart';

interface MedicineFieldsProps {
  form: Pick<EntryForm, 'now' | 'problem'>;
  value: Named;
  known: KnownMedicine[];
  /** Where the form keeps the problems of a field. */
  pathOf?: (field: keyof Named) => string;
  /** False for a dose that is itself the last one, or older. */
  tellsLast: boolean;
  onChange: (value: Named) => void;
}

/** A medicine's name and dose. A typed name that the diary knows is told when it was last given, as a tapped one is. */
export default function MedicineFields(props: MedicineFieldsProps) {
  const { form, value, known, pathOf = (field) => field, tellsLast, onChange } = props;
  const { t } = useTranslation();
  const last = tellsLast && findMedicine(known, value.medicine)?.last;
  return (
    <>
      <FormPart path={pathOf('medicine')}>
        <TextField
          label={t('medicines:medicine')}
          value={value.medicine ?? ''}
          limit={MEDICINE_LIMITS.name}
          error={medicineProblemText(form.problem(pathOf('medicine')))}
          onChangeText={(name) => onChange(renamed(value, name, known))}
          autoCorrect={false}
        />
        {last ? (
          <Txt role="status" aria-live="polite" tone="caution">
            {lastGivenText(last, form.now)}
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
