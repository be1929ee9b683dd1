import type { Day } from '../time/calendar';
import { childSchema, type Child, type Medicine } from './child';
import { problemsOf, type Problem } from './problems';

const isBlank = (medicine?: Medicine) => !Object.values(medicine ?? {}).some((value) => value?.trim());

/** Checks a profile as its editor has it. A birth date in the future is refused only here, where it is entered. */
export function checkChild(entered: Child, today: Day): { child?: Child; problems: Problem[] } {
  // A medicine that was left blank is dropped. Problems name the others by their places in the editor.
  const medicines = entered.medicines?.filter((medicine) => !isBlank(medicine));
  const { data } = childSchema.safeParse({ ...entered, medicines: medicines?.length ? medicines : undefined });
  const { error } = childSchema.safeParse(entered);
  const problems = (error ? problemsOf(error) : []).filter(({ path }) => {
    const [field, place] = path.split('.');
    return field !== 'medicines' || !place || !isBlank(entered.medicines?.[Number(place)]);
  });
  if (entered.birthDate && entered.birthDate > today) problems.push({ path: 'birthDate', code: 'bornInFuture' });
  return { child: problems.length === 0 ? data : undefined, problems };
}
