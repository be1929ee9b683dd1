import { z } from 'zod';

import { MINUTE } from '../time/calendar';

/** A device names itself on each call, percent-encoded. */
export const DEVICE_NAME_HEADER = 'Device-Name';
export const DEVICE_NAME_LENGTH = 60;

/** A device's last use is noted this often at most, so that nearly every read stays a read. */
export const USE_NOTED_EVERY_MS = 5 * MINUTE;

/** A null is not known, or has not happened. A passkey has the name of the device that added it. */
const wayIn = z.object({
  id: z.string(),
  name: z.string().nullable(),
  createdMs: z.number().nullable(),
  usedMs: z.number().nullable(),
});
export type WayIn = z.infer<typeof wayIn>;

/** All that can reach an account without an e-mailed code. `thisDevice` is the caller's id. */
export const waysIn = z.object({ thisDevice: z.string(), devices: z.array(wayIn), passkeys: z.array(wayIn) });
export type WaysIn = z.infer<typeof waysIn>;
