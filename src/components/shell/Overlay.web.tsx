import { Modal } from 'react-native';

import type { OverlayProps } from './Overlay';

/** A browser's modal keeps the focus inside, gives it back afterwards, and closes on Escape. */
export default function Overlay({ label, onDismiss, children }: OverlayProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
