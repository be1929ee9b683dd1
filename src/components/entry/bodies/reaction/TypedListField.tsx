import { withTyped, type TypedList } from '../../../../../domain/entries/reaction';
import type { EntryForm } from '../../../../hooks/useEntryForm';
import { problemText } from '../../../../i18n/problemText';
import IconButton from '../../../ui/IconButton';
import TextField from '../../../ui/TextField';
import FormPart from '../../parts/FormPart';

interface TypedListFieldProps {
  form: EntryForm<'symptom'>;
  path: TypedList;
  label: string;
  addLabel: string;
}

/** Adds typed items to one of a reaction's lists. Text left in it is saved too, and refused text stays to be edited. */
export default function TypedListField({ form, path, label, addLabel }: TypedListFieldProps) {
  const { fields, problems } = withTyped(path, form);

  function add() {
    if (problems.length > 0) return;
    form.set(fields);
    form.typeText(path, '');
  }

  return (
    <FormPart path={path}>
      <TextField
        label={label}
        value={form.texts?.[path] ?? ''}
        error={problems[0] ? problemText(problems[0]) : form.error(path)}
        onChangeText={(text) => form.typeText(path, text)}
        onSubmitEditing={add}
        blurOnSubmit={false}
        enterKeyHint="done"
        beside={<IconButton filled icon="plus" label={addLabel} onPress={add} />}
      />
    </FormPart>
  );
}
