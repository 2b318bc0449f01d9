// The plugin views of one host share a JavaScript runtime, and several can be visible at once.
// Writes from another process are not reported here: a surface reads them when it appears.

type StoreKind = 'presets' | 'settings' | 'midiMappings';

const listenersByKind: Record<StoreKind, Set<() => void>> = {
  presets: new Set(),
  settings: new Set(),
  midiMappings: new Set()
};

/** Calls `listener` after each write of `kind` in this process. Returns the function that unsubscribes. */
export function subscribeToStoreChanges(
  kind: StoreKind,
  listener: () => void
): () => void {
  listenersByKind[kind].add(listener);
  return () => listenersByKind[kind].delete(listener);
}

export function publishStoreChange(kind: StoreKind): void {
  for (const listener of listenersByKind[kind]) {
    listener();
  }
}
