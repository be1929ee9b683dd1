import { RECORD_KINDS } from '../../domain/records/kinds';
import type { Reader, Writer } from './connection';

const DELETED_CHILDREN = 'SELECT id FROM children WHERE deleted = 1';
export const HAS_PHOTOS = `(instr(data, '"photoId":"') OR instr(data, '"photoIds":["'))`;

/** Every text, photo ids among them, in both copies of the records that match. */
const textsOfRecords = (where: string) =>
  RECORD_KINDS.map(
    (kind) => `SELECT atom FROM ${kind}, json_tree(json_array(json(data), json(rival))) AS node
               WHERE ${where} AND node.type = 'text'`,
  ).join(' UNION ALL ');

/** Photos that their first owner still names. An index finds these, so a tidy diary is never read whole. */
const WITH_OWNER = RECORD_KINDS.map(
  (kind) => `SELECT photos.id FROM photos CROSS JOIN ${kind} ON ${kind}.id = owner_id
             WHERE instr(data, photos.id) AND ${kind}.child_id NOT IN (${DELETED_CHILDREN})`,
).join(' UNION ALL ');

async function those(sql: Reader, ids: string[], condition: string): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await sql.all<{ value: string }>(`SELECT value FROM json_each(?) WHERE ${condition}`, [
    JSON.stringify(ids),
  ]);
  return rows.map((row) => row.value);
}

/** Those of `ids` that no draft, record or conflicting copy names. A deleted record counts, unless its child is gone. */
export const orphansAmong = (sql: Reader, ids: string[]) =>
  those(
    sql,
    ids,
    `value NOT IN (${WITH_OWNER})
     AND value NOT IN (SELECT photo.value FROM drafts, json_each(photo_ids) AS photo)
     AND value NOT IN (${textsOfRecords(`(${HAS_PHOTOS} OR rival IS NOT NULL) AND child_id NOT IN (${DELETED_CHILDREN})`)})`,
  );

/** Those of `ids` that a deleted child, or one of its records, names. */
export const ofDeletedChildren = (sql: Reader, ids: string[]) =>
  those(
    sql,
    ids,
    `value IN (${textsOfRecords(`deleted = 1 AND data IS NOT NULL AND ${HAS_PHOTOS} AND child_id IN (${DELETED_CHILDREN})`)})`,
  );

export const forgetPhotos = (sql: Writer, ids: string[]) =>
  sql.change('photos', 'DELETE FROM photos WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
