import type { PropsWithChildren, ReactElement } from 'react';

import { useLaunchPhase } from '../store/startup/launch';
import { screenBoundary } from './screenBoundary';

function OnceOpen({ children }: PropsWithChildren) {
  return useLaunchPhase() === 'ready' ? children : null;
}

/** A screen's layout that waits for the diary and the session. The tabs need none: their queries do the waiting. */
export const onceOpen = ({ children }: { children: ReactElement }) => (
  <OnceOpen>{screenBoundary({ children })}</OnceOpen>
);
