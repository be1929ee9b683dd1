import { createContext, useContext, type ReactNode } from 'react';

export const OutOfSightContext = createContext(false);

interface OutOfSightProps {
  when: boolean;
  children: ReactNode;
}

/** Marks what is still drawn but lies behind something else, so that its notices wait to be read out. */
export default function OutOfSight({ when, children }: OutOfSightProps) {
  const already = useContext(OutOfSightContext);
  return <OutOfSightContext value={when || already}>{children}</OutOfSightContext>;
}
