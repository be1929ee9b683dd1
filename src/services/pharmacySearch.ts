import { z } from 'zod';

import { pharmaciesReply, UNKNOWN_POSTCODE } from '../../domain/api/content';
import { coarse } from '../../domain/content/distance';
import { pointSchema, type Point } from '../../domain/content/schemas';
import { currentRegion } from '../i18n/region';
import { ApiError } from './api/client';
import { publicApi } from './api/publicApi';
import { readCached, writeCached } from './contentCache';

const CACHE = 'pharmacies';

const searchSchema = z.object({
  from: z.union([z.object({ postcode: z.string() }), pointSchema]),
  reply: pharmaciesReply,
});

export type PharmacySearch = z.infer<typeof searchSchema>;
export type SearchFrom = Point | { postcode: string };

/** When the server fails, `search` is the last one that it answered. */
export interface SearchOutcome {
  search?: PharmacySearch;
  problem?: 'failed' | 'unknownPostcode';
}

export const lastPharmacySearch = () => readCached(CACHE, searchSchema);

export async function searchPharmacies(place: SearchFrom): Promise<SearchOutcome> {
  const from = 'postcode' in place ? place : coarse(place);
  const country = 'postcode' in place ? currentRegion().locale.split('-')[1] : undefined;
  try {
    const search = { from, reply: await publicApi.get('/pharmacies', pharmaciesReply, { ...from, country }) };
    await writeCached(CACHE, search).catch(() => undefined);
    return { search };
  } catch (error) {
    if (error instanceof ApiError && error.code === UNKNOWN_POSTCODE) return { problem: 'unknownPostcode' };
    return { search: await lastPharmacySearch(), problem: 'failed' };
  }
}
