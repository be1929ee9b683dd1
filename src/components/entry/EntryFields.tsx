import { memo, useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { EVENT_LIMITS } from '../../../domain/records/event';
import { useEntryForm } from '../../hooks/useEntryForm';
import { RefusalContext } from '../../hooks/useReveal';
import type { EntryStart } from '../../store/entrySheet';
import PhotoField from '../photos/PhotoField';
import FormScroll from '../ui/FormScroll';
import TextField from '../ui/TextField';
import { formOf } from './bodies/forms';
import DraftOffer from './parts/DraftOffer';
import FormPart from './parts/FormPart';
import SaveBar from './parts/SaveBar';
import StartTime from './parts/StartTime';
import SheetHeader from './sheet/SheetHeader';

export interface EntryFieldsHandle {
  /** Asks first if anything would be lost. Gives whether the form was closed. */
  close(): Promise<boolean>;
}

interface EntryFieldsProps {
  start: EntryStart;
  title: string;
  ref: Ref<EntryFieldsHandle>;
}

/** What the forms share: the time, the note, the photos and Save, around the type's own body. */
function EntryFields({ start, title, ref }: EntryFieldsProps) {
  const { t } = useTranslation();
  const { form, refusal, save, close, draft, resume } = useEntryForm(start);
  const [addingPhoto, setAddingPhoto] = useState(false);
  const { type, note, photoIds } = form.fields;
  const { Body } = formOf(type);
  useImperativeHandle(ref, () => ({ close }));

  return (
    <>
      <SheetHeader title={title} childName={start.child.name} type={type} onClose={close} />
      <FormScroll className="gap-4 px-5 pb-5 pt-1">
        <RefusalContext value={refusal}>
          {draft.offered && (
            <DraftOffer draft={draft.offered} form={form} onResume={resume} onDrop={draft.dropOffered} />
          )}
          <StartTime form={form} />
          <Body form={form} />
          <FormPart path="note">
            <TextField
              label={t('forms:note')}
              multiline
              value={note}
              limit={EVENT_LIMITS.note}
              error={form.error('note')}
              onChangeText={(text) => form.set({ note: text })}
            />
          </FormPart>
          <PhotoField
            label={t('forms:photos')}
            ids={photoIds}
            max={EVENT_LIMITS.photos}
            onChange={(ids) => form.set({ photoIds: ids })}
            onAdding={setAddingPhoto}
            beforeLeave={draft.keepNow}
          />
        </RefusalContext>
      </FormScroll>
      <SaveBar onSave={save} waiting={addingPhoto} />
    </>
  );
}

export default memo(EntryFields);
