import type { Measure } from '../../../../domain/records/fields';
import { amountIn, readAmount, type TypedAmount, type Unit } from '../../../../domain/units/amounts';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { amountProblemText } from '../../../i18n/entryText';
import { t } from '../../../i18n/i18n';
import { amountText } from '../../../i18n/measures';

type AmountForm = Pick<EntryForm, 'typed' | 'typeAmount' | 'problem'> & { fields: Partial<Record<Measure, number>> };

/** One of a form's amounts, shown in `unit`. Switching the unit changes how it reads and never what is saved. */
export function amountField(form: AmountForm, measure: Measure, unit: Unit) {
  const typed = form.typed[measure];
  const reading = typed && readAmount(measure, typed);
  const metric = reading ? (reading.ok ? reading.metric : undefined) : form.fields[measure];
  // Text that is no amount cannot be converted, so it stays as it was typed, unit and all.
  const shown = typed && (typed.unit === unit || !reading?.ok) ? typed : amountIn(unit, metric);
  const staysInPounds = Boolean(typed?.ounces?.trim()) && !reading?.ok;
  const problem = form.problem(measure);
  const setMetric = (value: number) => form.typeAmount(measure, amountIn(unit, value));
  const { meant } = problem ?? {};

  return {
    shown,
    metric,
    setMetric,
    type: (change: Partial<TypedAmount>) => form.typeAmount(measure, { ...shown, ...change }),
    /** Refused pounds with ounces are two numbers, which no other unit can take over. */
    staysInPounds,
    /** Lets a refused number, such as 120 fl oz, be read again in the unit that was meant. */
    rereadIn(next: Unit) {
      if (typed && !reading?.ok && !staysInPounds) form.typeAmount(measure, { unit: next, text: typed.text });
    },
    error: problem && amountProblemText(problem, measure, shown.unit),
    fix:
      meant === undefined
        ? undefined
        : { label: t('forms:problem.use', { amount: amountText(meant, unit) }), apply: () => setMetric(meant) },
  };
}
