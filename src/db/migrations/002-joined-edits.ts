/** `own_ms` is the `updated_ms` of the latest change that was made on this device. */
const ownChanges = (table: string) => `
  ALTER TABLE ${table} ADD COLUMN own_ms INTEGER;
  UPDATE ${table} SET own_ms = updated_ms WHERE sync_state != 'synced' AND rival IS NULL;`;

export default `
  ${['children', 'cards', 'reports', 'events'].map(ownChanges).join('')}

  CREATE TABLE unreadable (id TEXT PRIMARY KEY NOT NULL, looks_newer INTEGER NOT NULL, tried_format INTEGER);

  CREATE INDEX events_by_reaction ON events (data ->> 'reactionId') WHERE deleted = 0 AND type = 'medicine';
  CREATE INDEX events_timed ON events (child_id)
    WHERE deleted = 0 AND type = 'breastfeed' AND data ->> 'timer' IS NOT NULL;
  CREATE INDEX events_food_details ON events (child_id, data ->> 'foodDetails', start_ms)
    WHERE deleted = 0 AND type = 'meal' AND data ->> 'foodDetails' IS NOT NULL;

  -- The draft of an edit names the copy that it started from, where that copy is still at hand.
  UPDATE drafts SET data = json_set(drafts.data, '$.from', json(events.data)) FROM events
  WHERE events.id = slot AND events.data ->> 'updatedAt' = drafts.data ->> '$.fields.updatedAt';
`;
