import { RECORD_FORMAT } from '../../domain/api/sync';
import { checkCopy, looksNewer, type SentCopy } from '../../domain/sync/checkCopy';
import type { Copy } from '../../domain/sync/copies';
import { isZone } from '../../domain/time/calendar';
import type { Reader, Writer } from './connection';
import { IN_LIST } from './syncRows';

// A copy that this app cannot hold whole stays on the server. Only its id is noted here, so that the app can say so,
// and never pushes an older copy over it.

/** An old phone may not know a zone that the server does, and can show the entry all the same. */
function checkReceived(sent: SentCopy) {
  const { timeZone } = (sent.record ?? {}) as { timeZone?: unknown };
  if (typeof timeZone !== 'string' || isZone(timeZone)) return checkCopy(sent);
  const copy = checkCopy({ ...sent, record: { ...(sent.record as object), timeZone: 'UTC' } });
  return 'code' in copy || !copy.record ? copy : { ...copy, record: { ...copy.record, timeZone } };
}

/** Gives the copies that can be stored, and notes the rest. */
export async function sortOutUnreadable(sql: Writer, sent: SentCopy[]): Promise<Copy[]> {
  const readable: Copy[] = [];
  const unreadable: [id: string, looksNewer: number][] = [];
  for (const each of sent) {
    const copy = checkReceived(each);
    if ('code' in copy) unreadable.push([each.id, Number(looksNewer(copy))]);
    else readable.push(copy);
  }
  await sql.change('unreadable', `DELETE FROM unreadable WHERE id ${IN_LIST}`, [
    JSON.stringify(readable.map(({ id }) => id)),
  ]);
  if (unreadable.length > 0) {
    await sql.change(
      'unreadable',
      `REPLACE INTO unreadable SELECT value ->> 0, value ->> 1, ${RECORD_FORMAT} FROM json_each(?)`,
      [JSON.stringify(unreadable)],
    );
  }
  return readable;
}

export async function countUnreadable(sql: Reader) {
  const [counts] = await sql.all<{ newer: number; damaged: number }>(
    'SELECT total(looks_newer) AS newer, total(NOT looks_newer) AS damaged FROM unreadable',
  );
  return counts!;
}

export const askToReadAgain = (sql: Writer) => sql.change('unreadable', 'UPDATE unreadable SET tried_format = NULL');

/** Forgets them all if the user asked or the app has changed since. The caller must then pull everything again. */
export async function forgetUnreadableIfDue(sql: Writer): Promise<boolean> {
  const due = `EXISTS (SELECT 1 FROM unreadable WHERE tried_format IS NOT ${RECORD_FORMAT})`;
  return (await sql.change('unreadable', `DELETE FROM unreadable WHERE ${due}`)) > 0;
}
