import { moveTimer, type Breastfeed, type Timing } from '../../domain/entries/breastfeed';
import type { PastMeal } from '../../domain/entries/meals';
import type { EventOf, EventType, FoodDetail } from '../../domain/records/event';
import type { Reader } from '../db/connection';
import { latestEvents } from '../db/events';
import { recentBottles, rememberedTags } from '../db/feeds';
import { findRecord } from '../db/records';
import { readDiary } from './diaryApi';
import { changeRecord } from './records';

const RECENT = 60;

/** What the Bottle, Meal and Breastfeed forms offer from earlier entries. Lists are newest first. */
export interface EarlierFeeds {
  bottles: EventOf<'bottle'>[];
  meals: PastMeal[];
  tags: FoodDetail[];
  breastfeed?: Breastfeed;
}

export async function readEarlierFeeds(sql: Reader, childId: string, type: EventType, untilMs: number) {
  const [bottles, meals, tags, [breastfeed]] = await Promise.all([
    type === 'bottle' ? recentBottles(sql, childId, untilMs, RECENT) : [],
    type === 'meal' ? latestEvents(sql, { childId, type, untilMs, count: RECENT }) : [],
    type === 'meal' ? rememberedTags(sql, childId) : [],
    type === 'breastfeed' ? latestEvents(sql, { childId, type, untilMs }) : [],
  ]);
  return { bottles, meals, tags, breastfeed } satisfies EarlierFeeds;
}

/** Moves the stored timer, wherever an earlier tap or the other phone has left it. Gives null where it has ended. */
export async function moveStoredTimer(id: string, to: Timing['timer']) {
  const now = Date.now();
  const feed = await readDiary((sql) => findRecord(sql, 'events', id));
  return feed?.type === 'breastfeed' && feed.timer ? changeRecord('events', feed, moveTimer(feed, to, now)) : null;
}
