import type { Weighing } from '../../domain/cards/form';
import type { AllergyCard } from '../../domain/records/card';
import type { EventOf } from '../../domain/records/event';
import { daysTouched } from '../../domain/time/calendar';
import type { Reader, Writer } from './connection';
import { readFact, writeFact } from './facts';
import { selectRecords } from './records';

const NEWEST_FIRST = 'ORDER BY updated_ms DESC, id';

/** Every child's cards, the latest change first. */
export const allCards = (sql: Reader) => selectRecords(sql, 'cards', NEWEST_FIRST);

export const cardsOfChild = (sql: Reader, childId: string) =>
  selectRecords(sql, 'cards', `AND child_id = ? ${NEWEST_FIRST}`, [childId]);

export async function latestWeight(sql: Reader, childId: string): Promise<Weighing | null> {
  const [growth] = (await selectRecords(
    sql,
    'events',
    `AND child_id = ? AND type = 'growth' AND data ->> 'weightKg' IS NOT NULL
     ORDER BY start_ms DESC, rowid DESC LIMIT 1`,
    [childId],
  )) as EventOf<'growth'>[];
  return growth?.weightKg ? { kg: growth.weightKg, on: daysTouched(growth).first } : null;
}

/** How a child's cards have been used on this device. */
export interface CardUse {
  lastUsedId: string | null;
  /** By card id, the `updatedAt` that the card had when it was last shared. */
  sharedAs: Record<string, string>;
}

const factKey = (childId: string) => `cardUse ${childId}`;

export const readCardUse = async (sql: Reader, childId: string): Promise<CardUse> =>
  (await readFact<CardUse>(sql, factKey(childId))) ?? { lastUsedId: null, sharedAs: {} };

export async function recordCardUse(sql: Writer, card: Pick<AllergyCard, 'id' | 'childId'>, sharedAs?: string) {
  const before = await readCardUse(sql, card.childId);
  if (before.lastUsedId === card.id && !sharedAs) return;
  const shared = sharedAs ? { [card.id]: sharedAs } : {};
  await writeFact(sql, factKey(card.childId), { lastUsedId: card.id, sharedAs: { ...before.sharedAs, ...shared } });
}
