import { z } from 'zod/v3';

import {
  PARAMETERS,
  PARAMETERS_BY_KEY,
  type ParameterKey
} from '../parameters/parameterTable';
import { parseStoredJson } from '../storedJson';

export const MIDI_MAPPINGS_FORMAT_VERSION = 1;
/** The extension reads this key natively, so that mappings work with the view closed. */
export const MIDI_MAPPINGS_STORAGE_KEY = 'midiMappings';
export const MIDI_CHANNEL_COUNT = 16;

export const MIDI_CONTROL_MODES = ['absolute', 'toggle', 'pickup'] as const;

const dataByteSchema = z.number().int().min(0).max(127);

const midiMappingSchema = z
  .object({
    id: z.string().uuid(),
    paramKey: z.custom<ParameterKey>((value) =>
      PARAMETERS.some(({ key }) => key === value)
    ),
    channel: z.union([
      z.number().int().min(1).max(MIDI_CHANNEL_COUNT),
      z.literal('omni')
    ]),
    cc: dataByteSchema.optional(),
    noteNumber: dataByteSchema.optional(),
    min: z.number(),
    max: z.number(),
    controlMode: z.enum(MIDI_CONTROL_MODES).default('absolute')
  })
  .refine(
    ({ cc, noteNumber }) => (cc === undefined) !== (noteNumber === undefined)
  )
  .refine(
    ({ paramKey, noteNumber }) =>
      noteNumber === undefined ||
      PARAMETERS_BY_KEY[paramKey].scale === 'boolean'
  )
  .refine(({ paramKey, min, max }) => {
    const parameter = PARAMETERS_BY_KEY[paramKey];
    return [min, max].every(
      (limit) => limit >= parameter.min && limit <= parameter.max
    );
  });

/**
 * Has either `cc` or, for a boolean parameter, `noteNumber`. `min` and `max` are
 * parameter values; `min` above `max` inverts the control.
 */
export type MidiMapping = z.infer<typeof midiMappingSchema>;

const storedMappingsSchema = z.object({
  formatVersion: z.literal(MIDI_MAPPINGS_FORMAT_VERSION),
  mappings: z.array(z.unknown())
});

/** Never throws: an invalid entry, or a second one for a parameter, is skipped. */
export function parseMidiMappings(text: string | undefined): MidiMapping[] {
  const entries =
    storedMappingsSchema.safeParse(parseStoredJson(text)).data?.mappings ?? [];
  const mappings: MidiMapping[] = [];
  for (const entry of entries) {
    const { data: mapping } = midiMappingSchema.safeParse(entry);
    if (
      mapping &&
      !mappings.some(({ paramKey }) => paramKey === mapping.paramKey)
    ) {
      mappings.push(mapping);
    }
  }
  return mappings;
}

/** Validates `mappings` first, so `parseMidiMappings` skips none of them. */
export function serializeMidiMappings(
  mappings: readonly MidiMapping[]
): string {
  return JSON.stringify({
    formatVersion: MIDI_MAPPINGS_FORMAT_VERSION,
    mappings: z.array(midiMappingSchema).parse(mappings)
  });
}
