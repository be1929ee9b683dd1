import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import Txt from './Txt';

interface ErrorTextProps {
  message?: string | null;
  id?: string;
}

export default function ErrorText({ message, id }: ErrorTextProps) {
  useEffect(() => {
    // Phones do not read an alert aloud by themselves.
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? (
    <Txt role="alert" id={id} tone="danger">
      {message}
    </Txt>
  ) : null;
}
