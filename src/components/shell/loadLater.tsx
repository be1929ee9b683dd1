import { useEffect, useState, type ComponentType } from 'react';

import Trouble from './Trouble';

/**
 * A component whose code stays out of the first bundle. Unlike React's `lazy`, which holds a fallback for 300 ms, it
 * draws as soon as the code is there, and can try again when the network failed.
 */
export default function loadLater<Props extends object>(load: () => Promise<{ default: ComponentType<Props> }>) {
  let Loaded: ComponentType<Props> | undefined;

  /** Gives whether the code has arrived. */
  async function preload(): Promise<boolean> {
    Loaded ??= (await load().catch(() => undefined))?.default;
    return Loaded !== undefined;
  }

  function Later(props: Props) {
    const [phase, setPhase] = useState<'loading' | 'ready' | 'failed'>(Loaded ? 'ready' : 'loading');
    useEffect(() => {
      if (phase === 'loading') void preload().then((arrived) => setPhase(arrived ? 'ready' : 'failed'));
    }, [phase]);
    if (phase === 'failed') return <Trouble reason="unloaded" onRetry={() => setPhase('loading')} />;
    return phase === 'ready' && Loaded ? <Loaded {...props} /> : null;
  }

  return Object.assign(Later, { preload });
}
