import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryStart } from '../../store/entrySheet';
import { formOf } from './bodies/forms';
import EntryFields, { type EntryFieldsHandle } from './EntryFields';
import Sheet from './sheet/Sheet';

interface EntryEditorProps {
  start: EntryStart;
  open: boolean;
}

/** The form's state lives inside the sheet, so that typing never draws the sheet again, nor closing the form. */
export default function EntryEditor({ start, open }: EntryEditorProps) {
  const { t } = useTranslation();
  const fields = useRef<EntryFieldsHandle>(null);
  const { type } = start.initial.fields;
  const title = start.original ? t('forms:editTitle', { type: t(`forms:noun.${type}`) }) : t(`events:type.${type}`);

  return (
    <Sheet
      label={title}
      open={open}
      height={formOf(type).height}
      onDismiss={async () => Boolean(await fields.current?.close())}
    >
      <EntryFields ref={fields} start={start} title={title} />
    </Sheet>
  );
}
