/** A browser reads out a text's `role` and `aria-live` by itself. */
export const announce = (_message: string): void => undefined;
