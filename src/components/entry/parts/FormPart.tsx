import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { RefusalContext, RevealerContext } from '../../../hooks/useReveal';
import Chip from '../../ui/Chip';
import ErrorText from '../../ui/ErrorText';
import Txt from '../../ui/Txt';

interface FormPartProps {
  /** The event's field. The form scrolls here when it is the first that Save refuses. */
  path?: string;
  /** Scrolls into sight as soon as it appears. */
  urgent?: boolean;
  label?: string;
  error?: string;
  /** What was probably meant, one tap away. */
  fix?: { label: string; apply: () => void };
  children: ReactNode;
}

export default function FormPart({ path, urgent, label, error, fix, children }: FormPartProps) {
  const view = useRef<View>(null);
  const { reveal } = useContext(RevealerContext);
  const refusal = useContext(RefusalContext);

  useEffect(() => {
    if (refusal && refusal.path === path) reveal(view.current);
  }, [refusal, path, reveal]);

  useEffect(() => {
    if (urgent) reveal(view.current);
  }, [urgent, reveal]);

  return (
    <View ref={view} collapsable={false} className="gap-2">
      {label ? (
        <Txt variant="label" tone="muted">
          {label}
        </Txt>
      ) : null}
      {children}
      <ErrorText message={error} />
      {error && fix ? <Chip icon="auto-fix" label={fix.label} onPress={fix.apply} className="self-start" /> : null}
    </View>
  );
}
