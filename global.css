@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid theme(colors.action);
  outline-offset: 2px;
}
