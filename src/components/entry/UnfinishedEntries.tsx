import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { draftedDoses } from '../../../domain/entries/given';
import type { EntryFields } from '../../../domain/entries/values';
import { whenText } from '../../i18n/entryText';
import { deleteEntryDraft, useEntryDrafts } from '../../store/entryDrafts';
import { openEntry, useEntrySheet } from '../../store/entrySheet';
import IconButton from '../ui/IconButton';
import Shortcut from './parts/Shortcut';

interface UnfinishedEntriesProps {
  childId: string;
  now: number;
}

/** A row for each of a profile's drafts, which opens its form as it was left. */
export default function UnfinishedEntries({ childId, now }: UnfinishedEntriesProps) {
  const { t } = useTranslation();
  // An open form writes its draft at every key, and is not an unfinished entry yet.
  const formInUse = useEntrySheet().phase !== 'closing';
  const drafts = useEntryDrafts(formInUse ? skipToken : childId).currentData ?? [];

  return drafts.map((draft) => {
    const { type, startAt, timeZone } = draft.values.fields;
    const { byParent } = draft.values.fields as EntryFields<'meal'>;
    const medicines = [...new Set(draftedDoses(draft.values).map(({ medicine }) => medicine))].join(', ');
    const when = whenText(Date.parse(startAt), timeZone, now);
    const what = t(`today:draft.${draft.event ? 'edit' : 'new'}`, {
      type: t(byParent ? 'feeds:meal.parentsNoun' : `forms:noun.${type}`),
    });
    return (
      <View key={draft.key.slot} className="flex-row items-center gap-1">
        <Shortcut
          icon="history"
          tone={type}
          label={what}
          detail={medicines ? t('today:draft.withDose', { when, medicines }) : t('today:draft.continue', { when })}
          className="flex-1"
          onPress={() => openEntry({ childId, type, event: draft.event, resumed: draft })}
        />
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={t('today:draft.drop', { what })}
          onPress={() => deleteEntryDraft(draft)}
        />
      </View>
    );
  });
}
