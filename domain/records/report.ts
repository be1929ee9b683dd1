import { z } from 'zod';

import { EVENT_TYPES } from './event';
import { calendarDate, instant, recordBase, recordId, text } from './fields';

export const reportSchema = z.object({
  ...recordBase,
  childId: recordId,
  from: calendarDate,
  to: calendarDate,
  types: z.array(z.enum(EVENT_TYPES)).min(1).max(EVENT_TYPES.length),
  sentTo: text(254).optional(),
  status: z.enum(['draft', 'sending', 'sent', 'failed']).default('draft'),
  createdAt: instant,
});

export type Report = z.infer<typeof reportSchema>;
