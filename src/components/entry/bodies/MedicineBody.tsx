import { useTranslation } from 'react-i18next';

import { MEDICINE_LIMITS } from '../../../../domain/records/fields';
import type { EntryForm } from '../../../hooks/useEntryForm';
import TextField from '../../ui/TextField';
import FormPart from '../parts/FormPart';

interface MedicineBodyProps {
  form: EntryForm<'medicine'>;
}

export default function MedicineBody({ form }: MedicineBodyProps) {
  const { t } = useTranslation();
  return (['medicine', 'dose'] as const).map((path) => (
    <FormPart key={path} path={path}>
      <TextField
        label={t(`events:field.${path}`)}
        value={form.fields[path] ?? ''}
        limit={MEDICINE_LIMITS[path === 'dose' ? 'dose' : 'name']}
        error={form.error(path)}
        onChangeText={(text) => form.set({ [path]: text })}
      />
    </FormPart>
  ));
}
