import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { z } from 'zod';

import { readCached, writeCached } from '../services/contentCache';
import { addSlice, store } from './store';

const slice = createSlice({
  name: 'favourites',
  initialState: [] as string[],
  reducers: { changed: (_, { payload }: PayloadAction<string[]>) => payload },
});

const favourites = addSlice(slice);
const show = (ids: string[] = []) => void store.dispatch(slice.actions.changed(ids));
const readSaved = () => readCached(slice.name, z.array(z.string()));

/** The ids of the recipes that were marked on this device. */
export function useFavourites(): string[] {
  useEffect(() => void readSaved().then(show), []);
  return favourites.useValue();
}

export async function setFavourite(id: string, isFavourite: boolean): Promise<void> {
  const others = ((await readSaved()) ?? []).filter((other) => other !== id);
  const ids = isFavourite ? [...others, id] : others;
  await writeCached(slice.name, ids);
  show(ids);
}
