import { RECORD_KINDS, type AnyRecord, type RecordKind } from '../records/kinds';
import { sidesToCarry } from '../sync/adopt';
import { withAllergensOf, type Holding, type Side } from '../sync/conflicts';
import { restorable, type DiaryFile } from './diaryFile';

/** Sorts what a diary holds so that Restore accepts all of it, and nothing is left out. */
export function composeDiaryFile(holdings: Record<RecordKind, Holding[]>): DiaryFile {
  const file: DiaryFile = { children: [], events: [], cards: [], reports: [], conflicts: [], setAside: [] };
  const childIds = new Set<string>();

  for (const kind of RECORD_KINDS) {
    for (const holding of holdings[kind]) {
      const sides = sidesToCarry(holding).flatMap((side): Side[] => {
        const checked = restorable(kind, side.record, childIds);
        if (checked) return [{ ...side, record: { ...side.record, ...checked } }];
        if (!side.record.deleted) file.setAside.push({ kind, record: side.record });
        return [];
      });
      const live = sides.find(({ record }) => !record.deleted)?.record;
      if (!live) continue;
      if (kind === 'children') childIds.add(live.id);
      if (sides.length > 1) file.conflicts.push(...sides);
      // The allergens of two sides may be more than one record can have.
      const onShow = sides.length > 1 ? restorable(kind, withAllergensOf(live, sides), childIds) : live;
      (file[kind] as AnyRecord[]).push(onShow ?? live);
    }
  }
  return file;
}
