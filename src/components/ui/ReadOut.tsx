import { Children, isValidElement, useContext, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';

import { announce } from '../../services/device/announce';
import { OutOfSightContext } from './OutOfSight';

const wordsOf = (node: ReactNode): string =>
  Children.toArray(node)
    .map((part) => (isValidElement<PropsWithChildren>(part) ? wordsOf(part.props.children) : String(part)))
    .join('');

interface ReadOutProps {
  text: ReactNode;
  /** Says nothing of the text that it starts with. */
  changesOnly: boolean;
}

/** Has a phone's screen reader say each new text once, when it is in sight. It draws nothing. */
export default function ReadOut({ text, changesOnly }: ReadOutProps) {
  const words = wordsOf(text);
  const outOfSight = useContext(OutOfSightContext);
  const said = useRef(changesOnly ? words : '');
  useEffect(() => {
    if (outOfSight || words === said.current) return;
    said.current = words;
    if (words) announce(words);
  }, [words, outOfSight]);
  return null;
}
