import { dropDraft, findDraft, putDraft, type DraftKey } from '../db/drafts';
import { currentDiary } from '../services/currentDiary';

export type { Draft, DraftKey } from '../db/drafts';

export const loadDraft = <Values>(key: DraftKey) => currentDiary().read((sql) => findDraft<Values>(sql, key));

export const keepDraft = (key: DraftKey, values: unknown, photoIds: string[]) =>
  currentDiary().write((sql) => putDraft(sql, key, values, photoIds, Date.now()));

export const discardDraft = (key: DraftKey) => currentDiary().write((sql) => dropDraft(sql, key));
