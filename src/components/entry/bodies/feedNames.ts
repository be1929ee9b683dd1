import { t } from '../../../i18n/i18n';
import type { Feed } from '../../../store/entries';

/** What a meal or bottle held, as far as it was written down. */
export function feedNames(feed: Feed): string[] {
  if (feed.type === 'meal') return feed.foods.length > 0 ? feed.foods : [t('events:type.meal')];
  return [feed.productName || t(feed.isFormula ? 'forms:bottle.isFormula' : 'events:type.bottle')];
}
