import { randomBytes } from 'node:crypto';

import { childIdOf } from '../domain/records/kinds';
import { REVISION_BYTES } from '../domain/sync/copies';

/** A new record as a device would push it. */
export const changeOf = (kind, record) => ({
  kind,
  id: record.id,
  childId: childIdOf(record),
  lineage: randomBytes(REVISION_BYTES).toString('hex'),
  record,
});
