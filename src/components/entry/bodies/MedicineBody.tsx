import { picked, sameMedicine } from '../../../../domain/entries/medicines';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { useKnownMedicines } from '../../../hooks/useKnownMedicines';
import MedicineFields from './MedicineFields';
import MedicineOptions from './MedicineOptions';

interface MedicineBodyProps {
  form: EntryForm<'medicine'>;
}

export default function MedicineBody({ form }: MedicineBodyProps) {
  const medicines = useKnownMedicines(form.start);
  const { fields } = form;
  return (
    <>
      <MedicineOptions
        single
        form={form}
        medicines={medicines.offered}
        isChosen={({ name }) => sameMedicine(name, fields.medicine ?? '')}
        onPress={(medicine) => form.set(picked(fields, medicine))}
      />
      <MedicineFields
        form={form}
        value={fields}
        medicines={form.start.original ? undefined : medicines}
        onChange={form.set}
      />
    </>
  );
}
