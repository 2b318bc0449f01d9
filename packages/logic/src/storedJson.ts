/** Parses stored JSON. Absent or corrupt `text` gives `undefined`, for a schema to replace with defaults. */
export function parseStoredJson(text: string | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
