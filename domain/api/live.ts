import { z } from 'zod';

export const waitQuery = z.object({
  since: z.string().max(100).optional().meta({ description: 'The cursor of the last pull or push.' }),
});

/** `pull` is false when the wait ended with nothing new. */
export const waitAnswer = z.object({ pull: z.boolean() });
