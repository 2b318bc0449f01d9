import { createRoot, type Root } from 'react-dom/client';

// Vite awaits this listener and then reloads the page, which would discard typed text and the undo
// history whenever the host restarts.
import.meta.hot?.on(
  'vite:ws:disconnect',
  (): unknown => new Promise(() => undefined)
);

export function createPageRoot(): Root {
  return createRoot(document.getElementById('root') as HTMLElement);
}
