// Valid records for tests; each takes the fields that matter to the test.
import { randomUUID } from 'node:crypto';

import { cardSchema } from '../domain/records/card';
import { childSchema } from '../domain/records/child';
import { eventSchema } from '../domain/records/event';

const STAMP = '2026-01-01T00:00:00Z';
const base = () => ({ id: randomUUID(), updatedAt: STAMP });

export const aChild = (fields = {}) => childSchema.parse({ ...base(), name: 'Ada', createdAt: STAMP, ...fields });

const USUAL_FIELDS = {
  diaper: { kind: 'wet' },
  symptom: { symptoms: ['rash'], severity: 2 },
  meal: { foods: ['Rice'] },
  bottle: { volumeMl: 120, isFormula: true },
  mood: { value: 'happy' },
  growth: { weightKg: 5.44 },
  medicine: { medicine: 'Antihistamine' },
  breastfeed: { leftSeconds: 600, lastSide: 'left' },
};

export const anEvent = (child, type, fields = {}) =>
  eventSchema.parse({
    ...base(),
    childId: child.id,
    type,
    startAt: new Date().toISOString(),
    timeZone: 'Europe/London',
    ...USUAL_FIELDS[type],
    ...fields,
  });

export const aCard = (child, fields = {}) =>
  cardSchema.parse({ ...base(), childId: child.id, title: 'Nursery', allergens: ['Peanut'], ...fields });
