import {
  PARAMETERS_BY_KEY,
  type ParameterKey
} from '../parameters/parameterTable';
import type { MidiMapping } from './midiMappingSchema';

/** A control change or a note, as received from the host. */
export interface MidiControl {
  isNote: boolean;
  /** 1 to 16. */
  channel: number;
  /** The controller number or the note number, 0 to 127. */
  number: number;
}

/** Returns the mapping that Learn creates: the full range, on the channel of `control`. */
export function createMidiMapping(
  id: string,
  paramKey: ParameterKey,
  control: MidiControl
): MidiMapping {
  const { min, max } = PARAMETERS_BY_KEY[paramKey];
  const commonFields = { id, paramKey, channel: control.channel, min, max };
  if (!control.isNote) {
    return { ...commonFields, cc: control.number, controlMode: 'absolute' };
  }
  // clearTailTrigger turns itself off, so every press must turn it on.
  const controlMode = paramKey === 'clearTailTrigger' ? 'absolute' : 'toggle';
  return { ...commonFields, noteNumber: control.number, controlMode };
}

/** Returns the mappings of other parameters that respond to the same messages as `candidate`. */
export function findConflictingMappings(
  mappings: readonly MidiMapping[],
  candidate: MidiMapping
): MidiMapping[] {
  return mappings.filter(
    ({ paramKey, cc, noteNumber, channel }) =>
      paramKey !== candidate.paramKey &&
      cc === candidate.cc &&
      noteNumber === candidate.noteNumber &&
      (channel === candidate.channel ||
        channel === 'omni' ||
        candidate.channel === 'omni')
  );
}

/** Adds `newMapping`, and removes its parameter's previous mapping and every conflicting one. */
export function assignMidiMapping(
  mappings: readonly MidiMapping[],
  newMapping: MidiMapping
): MidiMapping[] {
  const conflicts = findConflictingMappings(mappings, newMapping);
  const otherMappings = mappings.filter(
    (mapping) =>
      mapping.paramKey !== newMapping.paramKey && !conflicts.includes(mapping)
  );
  return [...otherMappings, newMapping];
}
