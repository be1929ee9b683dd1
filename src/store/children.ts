import type { Child } from '../../domain/records/child';
import { deleteChild, listChildren } from '../db/children';
import { currentDiary } from '../services/currentDiary';
import { liveQuery } from './diaryApi';
import { changeSettings, useSettings } from './store';

export const useChildren = liveQuery('children', ['children'], listChildren);

/** The child whose diary is shown: undefined while loading, null when there is none. */
export function useSelectedChild(): Child | null | undefined {
  const { data: children } = useChildren();
  const { childId } = useSettings();
  return children && (children.find((child) => child.id === childId) ?? children[0] ?? null);
}

/** Undefined while loading, null when there is no such child. */
export function useChild(id: string | undefined): Child | null | undefined {
  const { data: children } = useChildren();
  return children && (children.find((child) => child.id === id) ?? null);
}

export const selectChild = (childId: string) => changeSettings({ childId });

export const removeChild = (id: string) => currentDiary().write((sql) => deleteChild(sql, id, Date.now()));
