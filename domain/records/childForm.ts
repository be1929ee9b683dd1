import type { Day } from '../time/calendar';
import { childSchema, type Child } from './child';
import { problemsOf, type Problem } from './problems';

/** Checks a profile as its editor has it. A birth date in the future is refused only here, where it is entered. */
export function checkChild(entered: Child, today: Day): { child?: Child; problems: Problem[] } {
  const { data, error } = childSchema.safeParse(entered);
  const problems = error ? problemsOf(error) : [];
  if (entered.birthDate && entered.birthDate > today) problems.push({ path: 'birthDate', code: 'bornInFuture' });
  return { child: problems.length === 0 ? data : undefined, problems };
}
