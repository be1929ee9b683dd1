import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

export interface Question<Value> {
  title: string;
  message?: string;
  choices: { label: string; value: Value; kind?: 'main' | 'plain' | 'quiet' | 'danger' }[];
  /** The words on the way out, if not "Cancel". With false, the choices are the only buttons. */
  cancel?: string | false;
}

type OpenQuestion = Question<unknown> & { answer: (value: unknown) => void };

// Kept out of Redux, since an open question holds a callback.
let open: OpenQuestion | null = null;
const listeners = new Set<() => void>();

function show(question: OpenQuestion | null) {
  open = question;
  listeners.forEach((listener) => listener());
}

/** Opens the app's one dialog. Gives the chosen value, or null when it is dismissed or replaced. */
export function ask<const Value>(question: Question<Value>): Promise<Value | null> {
  open?.answer(null);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    show({
      ...question,
      answer(value) {
        show(null);
        resolve(value as Value | null);
      },
    });
  });
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useQuestion = () => useSyncExternalStore(subscribe, () => open);
