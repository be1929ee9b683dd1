import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EVENT_LIMITS } from '../../../domain/records/event';
import { useEntryForm } from '../../hooks/useEntryForm';
import { RevealerContext, useReveal } from '../../hooks/useReveal';
import type { EntryStart } from '../../store/entrySheet';
import PhotoField from '../photos/PhotoField';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import TextField from '../ui/TextField';
import { formOf } from './bodies/forms';
import DraftOffer from './parts/DraftOffer';
import FormPart from './parts/FormPart';
import StartTime from './parts/StartTime';
import Sheet from './sheet/Sheet';
import SheetHeader from './sheet/SheetHeader';

interface EntryEditorProps {
  start: EntryStart;
  open: boolean;
}

/** What the seven forms share: the time, the note, the photos and Save, around the type's own body. */
export default function EntryEditor({ start, open }: EntryEditorProps) {
  const { t } = useTranslation();
  const { form, refusal, save, close, draft, resume } = useEntryForm(start);
  const { scrollRef, contentRef, tracking, reveal } = useReveal();
  const [addingPhoto, setAddingPhoto] = useState(false);
  const { type, note, photoIds } = form.fields;
  const { Body, height } = formOf(type);
  const title = start.original ? t('forms:editTitle', { type: t(`forms:noun.${type}`) }) : t(`events:type.${type}`);

  return (
    <Sheet label={title} open={open} height={height} onDismiss={close}>
      <SheetHeader title={title} childName={start.child.name} type={type} open={open} onClose={close} />
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" className="flex-1" {...tracking}>
        <View ref={contentRef} collapsable={false} className="gap-4 px-5 pb-5 pt-1">
          <RevealerContext value={{ reveal, refusal }}>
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
          </RevealerContext>
        </View>
      </ScrollView>
      <View className="gap-2 border-t border-hairline px-5 py-3">
        <ErrorText message={save.error} />
        <Button kind="main" label={t('common:save')} busy={save.busy || addingPhoto} onPress={save.run} />
      </View>
    </Sheet>
  );
}
