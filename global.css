@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid theme(colors.action);
  outline-offset: 2px;
}

html {
  color-scheme: dark;
  text-rendering: geometricPrecision;
  background: theme(colors.screen);
}

/* A phone's multi-line fields grow with their text; this asks the same of a browser. */
textarea {
  field-sizing: content;
}
