import { randomUUID } from 'node:crypto';

import { EVENT_TYPES } from '../domain/records/event';
import { reportSchema } from '../domain/records/report';

const STAMP = '2026-05-14T12:00:00Z';

export const aReport = (child, fields = {}) =>
  reportSchema.parse({
    id: randomUUID(),
    childId: child.id,
    from: '2026-05-01',
    to: '2026-05-14',
    types: EVENT_TYPES,
    createdAt: STAMP,
    updatedAt: STAMP,
    ...fields,
  });

/** Enough of a PDF for the server, which does not open it. */
export const PDF = Buffer.from('%PDF-1.7\n%\xe2\xe3\xcf\xd3\n%%EOF\n', 'latin1');
