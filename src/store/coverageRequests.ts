import { useCallback, useEffect } from 'react';
import { z } from 'zod';

import { coverageRequestSchema, type CoverageForm } from '../../domain/content/coverage';
import { ApiError } from '../services/api/client';
import { currentSession } from '../services/currentSession';
import { refreshContent, useContentEntry, type ContentQuery } from './content';

/** The device keeps a request's status, and not the name and number in it. */
const statusList = z.object({
  requests: z.array(coverageRequestSchema.pick({ id: true, status: true, createdAt: true })),
});

type StatusList = z.infer<typeof statusList>;

const entryName = (accountId: string) => `coverageRequests:${accountId}`;

function apiOf(accountId: string) {
  const session = currentSession();
  if (session?.account.id !== accountId) throw new ApiError(401, 'signedOut');
  return session.api;
}

const refreshRequests = (accountId: string) =>
  refreshContent(entryName(accountId), statusList, () => apiOf(accountId).get('/coverage-requests', statusList));

export function useCoverageRequests(accountId: string): ContentQuery<StatusList> {
  const refresh = useCallback(() => void refreshRequests(accountId), [accountId]);
  useEffect(refresh, [refresh]);
  return { ...useContentEntry<StatusList>(entryName(accountId)), refresh };
}

/** Sending the same `id` again makes no second request. */
export async function sendCoverageRequest(accountId: string, id: string, form: CoverageForm): Promise<void> {
  await apiOf(accountId).post('/coverage-requests', coverageRequestSchema, { id, ...form });
  await refreshRequests(accountId);
}
