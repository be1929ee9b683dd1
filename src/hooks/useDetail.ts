import { useId } from 'react';

/** Makes a control's second line its description, so that its name stays short. Gives the line's id and the props. */
export function useDetail(detail: string | undefined) {
  const id = useId();
  return { id, described: detail ? { accessibilityHint: detail, 'aria-describedby': id } : {} };
}
