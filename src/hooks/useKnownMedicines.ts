import { useMemo } from 'react';

import { knownMedicines, offeredMedicines } from '../../domain/entries/medicines';
import { useChild } from '../store/children';
import type { EntryStart } from '../store/entrySheet';
import { useLastDoses } from '../store/reactions';

/** A form's medicines: all that are known, and the few that it lists. Both follow the diary while it is open. */
export function useKnownMedicines(start: EntryStart) {
  const { medicines } = useChild(start.child.id) ?? start.child;
  const doses = useLastDoses(start.child.id).currentData ?? start.lastDoses;
  return useMemo(() => {
    const known = knownMedicines(medicines ?? [], doses);
    return { known, offered: offeredMedicines(known, knownMedicines(start.child.medicines ?? [], start.lastDoses)) };
  }, [medicines, doses, start]);
}

export type Medicines = ReturnType<typeof useKnownMedicines>;
