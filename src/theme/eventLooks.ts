import type { EventType } from '../../domain/records/event';

/** Each event type's icon. Its colour is the palette's tone of the same name. */
export const EVENT_ICONS = {
  diaper: 'human-baby-changing-table',
  symptom: 'alert-circle-outline',
  sleep: 'weather-night',
  meal: 'silverware-fork-knife',
  bottle: 'baby-bottle-outline',
  mood: 'emoticon-outline',
  growth: 'ruler',
} as const satisfies Record<EventType, string>;
