import { useEffect, useRef } from 'react';

import { useOnline } from './useOnline';

/** Runs `work` each time the connection comes back. Gives whether there is one. */
export function useOnReconnect(work: () => void): boolean {
  const online = useOnline();
  const wasOnline = useRef(online);
  useEffect(() => {
    if (online && !wasOnline.current) work();
    wasOnline.current = online;
  }, [online, work]);
  return online;
}
