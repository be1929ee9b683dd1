import type { Services } from '../services';
import { IDLE_LIMIT_MS } from './sessions';

export async function sweepAuth({ db, now }: Services): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('expires_ms', '<', now()).execute();
  await db.deleteFrom('passkey_challenges').where('expires_ms', '<', now()).execute();
  await db
    .deleteFrom('sessions')
    .where('used_ms', '<', now() - IDLE_LIMIT_MS)
    .execute();
}
