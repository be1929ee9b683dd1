import { isByParent, type Feed, type Serving } from '../../domain/entries/exposures';
import { milksOf } from '../../domain/records/eventParts';
import { t } from './i18n';

/** The foods of a feed, as far as they were written down. */
export function feedNames(feed: Feed): string[] {
  if (feed.type === 'meal') return feed.foods;
  if (feed.type === 'breastfeed') return [t('reactions:breastMilk')];
  return milksOf(feed)
    .filter(({ volumeMl }) => volumeMl > 0)
    .flatMap(({ productName, isFormula }) => productName || (isFormula ? t('events:formula') : []));
}

export const servingsOf = (feeds: Feed[]): Serving[] =>
  feeds.flatMap((feed) =>
    [...new Set(feedNames(feed))].map((food) => ({ food, atMs: Date.parse(feed.startAt), byParent: isByParent(feed) })),
  );
