import { picked, sameMedicine } from '../../../../domain/entries/medicines';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { useKnownMedicines } from '../../../hooks/useKnownMedicines';
import MedicineFields from './MedicineFields';
import MedicineOptions from './MedicineOptions';

interface MedicineBodyProps {
  form: EntryForm<'medicine'>;
}

export default function MedicineBody({ form }: MedicineBodyProps) {
  const { known, offered } = useKnownMedicines(form.start);
  const { fields } = form;
  const isNew = !form.start.original;
  return (
    <>
      {isNew && (
        <MedicineOptions
          single
          medicines={offered}
          now={form.now}
          isChosen={({ name }) => sameMedicine(name, fields.medicine ?? '')}
          onPress={(medicine) => form.set(picked(fields, medicine))}
        />
      )}
      <MedicineFields form={form} value={fields} known={isNew ? known : []} tellsLast={isNew} onChange={form.set} />
    </>
  );
}
