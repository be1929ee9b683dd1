import { z } from 'zod';

import { emailAddress } from '../api/auth';
import { isDiallable } from '../phone';
import { instant, recordId, text } from '../records/fields';

const phone = text(40).min(1, { abort: true }).refine(isDiallable, 'notAPhone');

export const coverageOptionSchema = z.object({ id: z.string(), title: text(120).min(1), body: text(4000).min(1) });

export const coverageContactSchema = z.object({
  id: z.string(),
  name: text(120).min(1),
  phone: phone.optional(),
  /** Requests are mailed here. Parents are not shown it. */
  email: emailAddress.optional(),
});

/** What a parent fills in. */
export const coverageFormSchema = z.object({
  contactName: text(80).min(1),
  phone,
  preferredTime: text(120).min(1),
  insurer: text(120).min(1),
});

export const REQUEST_STATUSES = ['submitted', 'contacted', 'closed'] as const;

export const coverageRequestSchema = coverageFormSchema.extend({
  id: recordId,
  status: z.enum(REQUEST_STATUSES),
  createdAt: instant,
});

export type CoverageOption = z.infer<typeof coverageOptionSchema>;
export type CoverageContact = z.infer<typeof coverageContactSchema>;
export type CoverageForm = z.infer<typeof coverageFormSchema>;
export type CoverageRequest = z.infer<typeof coverageRequestSchema>;
