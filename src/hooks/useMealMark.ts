import { skipToken } from '@reduxjs/toolkit/query';

import type { DiaryEvent } from '../../domain/records/event';
import { mealMark } from '../i18n/describeFeeds';
import { useChildren } from '../store/children';

/** A meal's mark, by its profile's allergens as they are now. */
export function useMealMark(event: DiaryEvent): string | undefined {
  const children = useChildren(event.type === 'meal' ? undefined : skipToken).currentData;
  return mealMark(event, children?.find(({ id }) => id === event.childId)?.allergens);
}
