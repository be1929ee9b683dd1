import {
  delaysOf,
  endOfMinute,
  exposuresBefore,
  FEED_TYPES,
  TRACED_MS,
  type Feed,
  type Links,
} from '../../domain/entries/exposures';
import type { Dose } from '../../domain/entries/medicines';
import type { DiaryEvent, EventOf } from '../../domain/records/event';
import { suspectsOf } from '../../domain/records/eventParts';
import { MINUTE } from '../../domain/time/calendar';
import { servingsOf } from '../i18n/feedNames';
import type { Reader } from './connection';
import { latestEvents } from './events';
import { selectRecords } from './records';

type Reaction = EventOf<'symptom'>;
type Moment = Pick<DiaryEvent, 'childId' | 'startAt'>;

const NEWEST_FIRST = 'ORDER BY start_ms DESC, rowid DESC';

async function select<Event extends DiaryEvent>(sql: Reader, rest: string, items: unknown[]) {
  return items.length > 0 ? ((await selectRecords(sql, 'events', rest, [JSON.stringify(items)])) as Event[]) : [];
}

/** The feeds that a reaction at any of these moments is traced to, newest first. */
const feedsUpTo = (sql: Reader, moments: Moment[]) =>
  select<Feed>(
    sql,
    `AND rowid IN (
       SELECT events.rowid FROM json_each(?) CROSS JOIN events INDEXED BY events_by_type
       WHERE deleted = 0 AND child_id = value ->> 0 AND events.type IN ('${FEED_TYPES.join("', '")}')
         AND start_ms BETWEEN (value ->> 1) - ${TRACED_MS + MINUTE} AND value ->> 1) ${NEWEST_FIRST}`,
    moments.map(({ childId, startAt }) => [childId, endOfMinute(startAt)]),
  );

/** The medicine given for any of these reactions, oldest first. */
export const dosesFor = (sql: Reader, reactionIds: string[]) =>
  select<Dose>(
    sql,
    `AND type = 'medicine' AND data ->> 'reactionId' IN (SELECT value FROM json_each(?)) ORDER BY start_ms, rowid`,
    reactionIds,
  );

/** What a reaction's form shows of the feeds before it: their foods, the profile's own last meal, and the last milk. */
export async function feedsBefore(sql: Reader, moment: Moment) {
  const { childId } = moment;
  const untilMs = endOfMinute(moment.startAt);
  const [feeds, [meal], [bottle], [breastfeed]] = await Promise.all([
    feedsUpTo(sql, [moment]),
    selectRecords(
      sql,
      'events',
      `AND child_id = ? AND type = 'meal' AND start_ms <= ? AND data ->> 'byParent' IS NOT 1 ${NEWEST_FIRST} LIMIT 1`,
      [childId, untilMs],
    ),
    latestEvents(sql, { childId, type: 'bottle', untilMs }),
    latestEvents(sql, { childId, type: 'breastfeed', untilMs }),
  ]);
  const milk = breastfeed && breastfeed.startAt > (bottle?.startAt ?? '') ? breastfeed : bottle;
  return { servings: servingsOf(feeds), meal: meal as Feed | undefined, milk: milk as Feed | undefined };
}

/** A child's latest dose of each medicine up to a moment, newest first. */
export async function lastDoses(sql: Reader, childId: string, untilMs: number) {
  const latest = `SELECT rowid AS place, max(start_ms) FROM events
    WHERE deleted = 0 AND child_id = ? AND type = 'medicine' AND start_ms <= ? GROUP BY data ->> 'medicine'`;
  const rest = `AND rowid IN (SELECT place FROM (${latest})) ${NEWEST_FIRST}`;
  return (await selectRecords(sql, 'events', rest, [childId, untilMs])) as Dose[];
}

export type FeedsBefore = Awaited<ReturnType<typeof feedsBefore>>;

export type LinksById = Partial<Record<string, Links>>;

/** The links of those of one child's `events` that have any, in at most three statements. */
export async function linksOf(sql: Reader, events: DiaryEvent[]): Promise<LinksById> {
  const reactions = events.filter((event) => event.type === 'symptom');
  const given = events.filter((event) => event.type === 'medicine').filter(({ reactionId }) => reactionId);
  const [feeds, doses, treated] = await Promise.all([
    feedsUpTo(
      sql,
      reactions.filter(({ suspectedFood }) => suspectedFood),
    ),
    dosesFor(
      sql,
      reactions.map(({ id }) => id),
    ),
    select<Reaction>(
      sql,
      "AND id IN (SELECT value FROM json_each(?)) AND +type = 'symptom'",
      given.map(({ reactionId }) => reactionId),
    ),
  ]);
  const servings = servingsOf(feeds);
  const links: LinksById = {};
  for (const reaction of reactions) {
    const before = reaction.suspectedFood ? exposuresBefore(servings, reaction.startAt, TRACED_MS) : [];
    links[reaction.id] = {
      exposures: suspectsOf(reaction).map((food) => ({ food, delays: delaysOf(food, before) })),
      doses: doses.filter(({ reactionId }) => reactionId === reaction.id),
    };
  }
  for (const dose of given) links[dose.id] = { reaction: treated.find(({ id }) => id === dose.reactionId) };
  return links;
}
