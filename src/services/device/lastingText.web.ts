import { createStore, get, set } from 'idb-keyval';

// A browser writes localStorage out some seconds later, and IndexedDB before it answers.
const texts = createStore('lasting', 'texts');

export async function loadText(key: string): Promise<string | null> {
  const text = await get<string | null>(key, texts);
  // Release 1.0.0 kept these in localStorage.
  return text === undefined ? localStorage.getItem(key) : text;
}

export async function keepText(key: string, text: string | null): Promise<void> {
  await set(key, text, texts);
  localStorage.removeItem(key);
}
