import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { WaysIn } from '../../domain/api/devices';
import { accountFailureText } from '../store/accountText';
import { fetchWaysIn } from '../store/devices';
import { useOnReconnect } from './useOnReconnect';

/** The account's devices and passkeys, asked again as `now` moves. An old list could hide a stranger, so none is kept. */
export function useWaysIn(now: number) {
  const [state, setState] = useState<{ waysIn?: WaysIn; error?: string }>({});
  const asked = useRef(0);

  const refresh = useCallback(async () => {
    const turn = ++asked.current;
    const outcome = await fetchWaysIn().then(
      (waysIn) => ({ waysIn }),
      (error: unknown) => ({ error: accountFailureText(error) }),
    );
    if (turn === asked.current) setState(outcome);
  }, []);

  const focused = useIsFocused();
  useEffect(() => {
    if (focused) void refresh();
  }, [focused, now, refresh]);
  useOnReconnect(refresh);
  return { ...state, refresh };
}
