import type { PickerProps } from './PickerFace';

// A phone's picker is run in UTC on the wall clock's digits. It then shows exactly what the field shows, whatever zone
// the entry or the phone is in, and never settles a repeated or skipped hour by rules of its own.

/** Android's picker would otherwise stop at 1970. */
export const EARLIEST_DAY = '1900-01-01';

export function pickerOptions({ mode, value, opensAt }: PickerProps) {
  const shown = value ?? opensAt;
  return {
    mode,
    value: new Date(mode === 'date' ? `${shown}T12:00Z` : `2000-01-01T${shown}Z`),
    timeZoneName: 'UTC',
    minimumDate: new Date(`${EARLIEST_DAY}T00:00Z`),
  };
}

export const pickedValue = (mode: PickerProps['mode'], date: Date): string =>
  mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
