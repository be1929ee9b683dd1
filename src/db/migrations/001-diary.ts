/** `data` is the record as JSON, and null once purged. `rival` is the other copy of a record in conflict. */
const recordColumns = `
  id TEXT PRIMARY KEY NOT NULL,
  child_id TEXT NOT NULL,
  updated_ms INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  data TEXT,
  sync_state TEXT NOT NULL,
  lineage TEXT NOT NULL DEFAULT '',
  rival TEXT,
  refusal TEXT`;

const recordIndexes = (table: string) => `
  CREATE INDEX ${table}_unsynced ON ${table} (sync_state) WHERE sync_state != 'synced';
  CREATE INDEX ${table}_refused ON ${table} (sync_state) WHERE refusal IS NOT NULL;
  CREATE INDEX ${table}_purgeable ON ${table} (updated_ms) WHERE deleted = 1 AND data IS NOT NULL;`;

export default `
  CREATE TABLE children (${recordColumns});
  CREATE TABLE cards (${recordColumns});
  CREATE TABLE reports (${recordColumns});
  CREATE TABLE events (${recordColumns},
    type TEXT, start_ms INTEGER, end_ms INTEGER, first_day TEXT, last_day TEXT, search TEXT);
  ${['children', 'cards', 'reports', 'events'].map(recordIndexes).join('')}
  CREATE INDEX events_by_day ON events (child_id, first_day, start_ms, id) WHERE deleted = 0;
  CREATE INDEX events_by_type_day ON events (child_id, type, first_day, start_ms, id) WHERE deleted = 0;
  CREATE INDEX events_by_words ON events (child_id, first_day, start_ms, id, type, search)
    WHERE deleted = 0 AND search != '';
  CREATE INDEX events_overnight ON events (child_id, last_day, start_ms, id, type, search)
    WHERE deleted = 0 AND last_day > first_day;
  CREATE INDEX events_by_type ON events (child_id, type, start_ms) WHERE deleted = 0;
  CREATE INDEX events_running ON events (child_id, start_ms) WHERE deleted = 0 AND type = 'sleep' AND end_ms IS NULL;

  CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    owner_kind TEXT NOT NULL,
    owner_id TEXT NOT NULL,
    child_id TEXT NOT NULL,
    upload_state TEXT NOT NULL,
    remote_url TEXT);

  CREATE TABLE drafts (
    child_id TEXT NOT NULL,
    slot TEXT NOT NULL,
    data TEXT NOT NULL,
    photo_ids TEXT NOT NULL,
    updated_ms INTEGER NOT NULL,
    PRIMARY KEY (child_id, slot));

  CREATE TABLE facts (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
`;
