/** A view's props that take it away from screen readers and, in a browser, from the Tab key too. */
export const hiddenWhen = (hidden: boolean) => ({ 'aria-hidden': hidden, inert: hidden });
