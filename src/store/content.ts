import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import type { z } from 'zod';

import { coverageReply, productsReply, recipesReply, tipsReply } from '../../domain/api/content';
import { publicApi } from '../services/api/publicApi';
import { readCached, writeCached } from '../services/contentCache';
import { addSlice, store } from './store';

interface Entry<Content> {
  /** The server's last answer, which may be from an earlier launch. */
  data?: Content;
  loading: boolean;
  /** The last attempt to ask the server failed. */
  failed: boolean;
}

export interface ContentQuery<Content> extends Entry<Content> {
  refresh: () => void;
}

const UNASKED: Entry<never> = { loading: true, failed: false };

const slice = createSlice({
  name: 'content',
  initialState: {} as Record<string, Entry<unknown>>,
  reducers: {
    changed: (state, { payload: [name, change] }: PayloadAction<[string, Partial<Entry<unknown>>]>) => ({
      ...state,
      [name]: { ...UNASKED, ...state[name], ...change },
    }),
  },
});

const entries = addSlice(slice);
const latestAttempts = new Map<string, symbol>();

/** Shows the saved copy at once, then the server's answer, which it saves. */
export async function refreshContent<Content>(name: string, schema: z.ZodType<Content>, load: () => Promise<Content>) {
  const attempt = Symbol(name);
  latestAttempts.set(name, attempt);
  const show = (change: Partial<Entry<Content>>) => {
    if (latestAttempts.get(name) === attempt) store.dispatch(slice.actions.changed([name, change]));
  };
  show({ loading: true });
  if (!entries.get()[name]?.data) show({ data: await readCached(name, schema) });
  try {
    const data = await load();
    show({ data, loading: false, failed: false });
    // Content that cannot be saved is still shown until the app closes.
    await writeCached(name, data).catch(() => undefined);
  } catch {
    show({ loading: false, failed: true });
  }
}

export const useContentEntry = <Content>(name: string) => (entries.useValue()[name] ?? UNASKED) as Entry<Content>;

function publicContent<Content>(name: string, schema: z.ZodType<Content>) {
  const refresh = () => void refreshContent(name, schema, () => publicApi.get(`/${name}`, schema));
  return function usePublicContent(): ContentQuery<Content> {
    useEffect(refresh, []);
    return { ...useContentEntry<Content>(name), refresh };
  };
}

export const useTips = publicContent('tips', tipsReply);
export const useRecipes = publicContent('recipes', recipesReply);
export const useProducts = publicContent('products', productsReply);
export const useCoverage = publicContent('coverage', coverageReply);
