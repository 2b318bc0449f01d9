import { z } from 'zod/v3';

import { PresetFileError, type PresetRejection } from './PresetFileError';
import {
  PRESET_FORMAT_VERSION,
  presetSchema,
  type Preset
} from './presetSchema';

/** What a UTF-8 decoder outputs for invalid bytes. */
const REPLACEMENT_CHARACTER = '\ufffd';

const versionedFileSchema = z.object({ formatVersion: z.number() });
const rangeIssueSchema = z.object({
  params: z.object({ value: z.number(), min: z.number(), max: z.number() })
});

function parseJson(text: string): unknown {
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new PresetFileError({ kind: 'notUtf8' });
  }
  // trim() also removes a byte-order mark.
  const trimmedText = text.trim();
  try {
    return JSON.parse(trimmedText);
  } catch {
    throw new PresetFileError({
      kind: trimmedText === '' ? 'empty' : 'invalidJson'
    });
  }
}

function convertIssueToRejection(issue: z.ZodIssue): PresetRejection {
  const field = issue.path.join('.');
  const { data: rangeIssue } = rangeIssueSchema.safeParse(issue);
  if (rangeIssue) {
    return { kind: 'outOfRange', field, ...rangeIssue.params };
  }
  const isMissing =
    issue.code === 'invalid_type' && issue.received === 'undefined';
  return { kind: isMissing ? 'missingField' : 'invalidField', field };
}

function findRejection(
  json: unknown,
  [firstIssue]: z.ZodIssue[]
): PresetRejection {
  const formatVersion = versionedFileSchema.safeParse(json).data?.formatVersion;
  if (formatVersion === undefined || firstIssue === undefined) {
    return { kind: 'notPreset' };
  }
  return formatVersion === PRESET_FORMAT_VERSION
    ? convertIssueToRejection(firstIssue)
    : { kind: 'unsupportedVersion', formatVersion };
}

/** @throws PresetFileError if `text` is not a valid preset. */
export function parsePresetFile(text: string): Preset {
  const json = parseJson(text);
  const result = presetSchema.safeParse(json);
  if (!result.success) {
    throw new PresetFileError(findRejection(json, result.error.issues));
  }
  return result.data;
}

/** Validates `preset` first, so the result always passes `parsePresetFile`. */
export function serializePreset(preset: Preset): string {
  const text = JSON.stringify(presetSchema.parse(preset), null, 2);
  return `${text.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd')}\n`;
}
