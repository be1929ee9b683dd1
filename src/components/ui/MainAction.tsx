import { createContext, useContext, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';

/** From a Screen, while the keyboard is up: puts something in its footer. */
export const PinContext = createContext<((action: ReactNode) => void) | undefined>(undefined);

/** The button of a form that lies within a screen's content. While the keyboard is up it stands just above it. */
export default function MainAction({ children }: PropsWithChildren) {
  const pin = useContext(PinContext);
  useLayoutEffect(() => {
    pin?.(children);
    return () => pin?.(undefined);
  }, [pin, children]);
  return pin ? null : children;
}
