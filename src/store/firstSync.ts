import { skipToken } from '@reduxjs/toolkit/query';

import { readFact } from '../db/facts';
import { SYNCED_AT } from '../services/sync/records';
import { liveQuery } from './diaryApi';
import { useSession } from './session';

const useNeverSynced = liveQuery('neverSynced', ['facts'], async (sql) => (await readFact(sql, SYNCED_AT)) === null);

/** Whether the account may hold a diary that this device has yet to see whole. Undefined while loading. */
export function useUnfetched(): boolean | undefined {
  const { account } = useSession();
  const { currentData } = useNeverSynced(account ? undefined : skipToken);
  return account ? currentData : false;
}
