import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isForgotten } from '../../domain/entries/breastfeed';
import { draftedDoses, type DraftedDose } from '../../domain/entries/given';
import type { Dose } from '../../domain/entries/medicines';
import { rankSigns, type Sign } from '../../domain/entries/symptoms';
import { lastUpTo } from '../../domain/entries/times';
import { isoOf, newValues, valuesOf, type EntryValues } from '../../domain/entries/values';
import type { Child } from '../../domain/records/child';
import type { DiaryEvent, EventType } from '../../domain/records/event';
import { findChild } from '../db/children';
import type { Reader } from '../db/connection';
import type { DraftKey } from '../db/drafts';
import { quickLogEntries } from '../db/entries';
import { entryDrafts, entrySlot, type EntryDraft } from '../db/entryDrafts';
import { latestEvents } from '../db/events';
import { feedsBefore, lastDoses, type FeedsBefore } from '../db/reactions';
import { t } from '../i18n/i18n';
import { currentRegion } from '../i18n/region';
import { onDiarySwitch } from '../services/currentDiary';
import { hideToast, toast } from '../services/toast';
import { readDiary } from './diaryApi';
import { readEarlierFeeds, type EarlierFeeds } from './feeds';
import { newId } from './records';
import { addSlice, store } from './store';

const RECENT_REACTIONS = 30;

/** All that a form starts from. It is read before the sheet opens, so nothing arrives late and moves under a thumb. */
export interface EntryStart {
  /** The id that the event has, or will have. */
  id: string;
  child: Child;
  initial: EntryValues;
  /** The event being edited. */
  original?: DiaryEvent;
  draftKey: DraftKey;
  /** Earlier drafts of this type, or of this edit, newest first. */
  drafts: EntryDraft[];
  /** The draft that the form opens on. */
  resumed?: EntryDraft;
  earlier: EarlierFeeds;
  /** The profile's recent symptoms, the most frequent first. */
  usualSigns: Sign[];
  /** The latest dose of each medicine, newest first. */
  lastDoses: Dose[];
  /** Doses in the drafts of other forms. They may well have been given. */
  draftedDoses: DraftedDose[];
  /** What came before a reaction, at the time that its form opens on. */
  feeds?: FeedsBefore;
}

interface SheetContent {
  /** Tells one opening from the next. */
  opening: string;
  child: Child;
  /** Missing while the type is being chosen. */
  form?: EntryStart;
}

interface SheetState {
  content: SheetContent | null;
  /** `aside` keeps the form as it is, out of sight, while another screen is looked at. */
  phase: 'open' | 'aside' | 'closing';
}

const slice = createSlice({
  name: 'entrySheet',
  initialState: { content: null, phase: 'closing' } as SheetState,
  reducers: {
    shown: (_, { payload }: PayloadAction<SheetContent>): SheetState => ({ content: payload, phase: 'open' }),
    moved: (state, { payload }: PayloadAction<SheetState['phase']>) => ({ ...state, phase: payload }),
    gone: (state): SheetState => (state.phase === 'closing' ? { ...state, content: null } : state),
  },
});

export const useEntrySheet = addSlice(slice).useValue;
export const moveEntrySheet = (phase: SheetState['phase']) => void store.dispatch(slice.actions.moved(phase));
/** Ends a closing sheet. One that was opened again meanwhile stays. */
export const removeEntrySheet = () => void store.dispatch(slice.actions.gone());

onDiarySwitch(() => {
  moveEntrySheet('closing');
  removeEntrySheet();
});

async function readStart(sql: Reader, child: Child, type: EventType, now: number, original?: DiaryEvent) {
  const childId = child.id;
  const draftKey = { childId, slot: entrySlot(original?.id ?? type, newId()) };
  const untilMs = lastUpTo(now);
  const [drafts, earlier, reactions, doses] = await Promise.all([
    entryDrafts(sql, childId),
    readEarlierFeeds(sql, childId, type, untilMs),
    type === 'symptom' ? latestEvents(sql, { childId, type, untilMs, count: RECENT_REACTIONS }) : [],
    type === 'symptom' || type === 'medicine' ? lastDoses(sql, childId, untilMs) : [],
  ]);
  const own = drafts.filter(({ values, event }) => values.fields.type === type && event?.id === original?.id);
  return {
    id: original?.id ?? newId(),
    child,
    initial: original
      ? valuesOf(original)
      : newValues({ type, child, now, zone: currentRegion().zone, bottles: earlier.bottles }),
    original,
    draftKey,
    drafts: own,
    earlier,
    usualSigns: rankSigns(reactions),
    lastDoses: doses,
    draftedDoses: drafts.flatMap((draft) => (own.includes(draft) ? [] : draftedDoses(draft.values))),
    feeds:
      type === 'symptom' ? await feedsBefore(sql, { childId, startAt: original?.startAt ?? isoOf(now) }) : undefined,
  } satisfies EntryStart;
}

export interface EntryRequest {
  childId: string;
  /** With neither a type nor an event, the sheet offers the profile's types. */
  type?: EventType;
  /** The event to edit. */
  event?: DiaryEvent;
  /** The draft to carry on with. */
  resumed?: EntryDraft;
  /** A new entry, even while one of its type is running. */
  another?: boolean;
}

/** The running sleep or breastfeed that its tile opens. A breastfeed that was left behind stays on Today, to be settled. */
async function underWay(sql: Reader, childId: string, type: EventType | undefined, now: number) {
  if (type !== 'sleep' && type !== 'breastfeed') return;
  const { running, timed } = await quickLogEntries(sql, { childId, atMs: lastUpTo(now) });
  return (type === 'sleep' ? running : timed.filter((feed) => !isForgotten(feed, now))).at(-1);
}

export function openEntry({ childId, event, type = event?.type, resumed, another }: EntryRequest): void {
  const now = Date.now();
  hideToast();
  readDiary(async (sql) => {
    const child = await findChild(sql, childId);
    if (!child) return null;
    const original = event ?? (resumed || another ? undefined : await underWay(sql, childId, type, now));
    const form = type && { ...(await readStart(sql, child, type, now, original)), resumed };
    return { opening: newId(), child, form };
  }).then(
    (content) => content && store.dispatch(slice.actions.shown(content)),
    () => toast(t('common:loadFailed'), { failed: true }),
  );
}
