import { z } from 'zod/v3';

import { VISUAL_MODES, type VisualMode } from './parameters/enumerations';
import { parseStoredJson } from './storedJson';

const SETTINGS_FORMAT_VERSION = 1;

const settingsSchema = z.object({
  lastPresetId: z.string().uuid().nullable().catch(null),
  visualMode: z.enum(VISUAL_MODES).catch('expressive'),
  reduceMotion: z.boolean().catch(false)
});

export type Settings = z.infer<typeof settingsSchema>;

/** Never throws: each missing or invalid field takes its default, and the others are kept. */
export function parseSettings(text: string | undefined): Settings {
  return (
    settingsSchema.safeParse(parseStoredJson(text)).data ??
    settingsSchema.parse({})
  );
}

export function serializeSettings(settings: Settings): string {
  return JSON.stringify({
    formatVersion: SETTINGS_FORMAT_VERSION,
    ...settings
  });
}

/** Returns whichever mode has less motion. */
export function selectCalmerVisualMode(
  firstMode: VisualMode,
  secondMode: VisualMode
): VisualMode {
  return VISUAL_MODES.indexOf(firstMode) > VISUAL_MODES.indexOf(secondMode)
    ? firstMode
    : secondMode;
}
