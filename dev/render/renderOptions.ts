import { convertPresetToValues, PARAMETERS } from '@braidlight/logic';
import { parseArgs } from 'node:util';

import { resolveArgumentPath } from '../commandLine';
import {
  MAX_TIME_SEC,
  parseAssignment,
  parseEvent,
  parseInteger,
  parseNumber,
  type Assignment,
  type AutomationEvent
} from './argumentValues';
import { resolvePreset } from './presetArgument';

export interface RenderOptions {
  inputPath: string;
  outputPath: string;
  /** Applied in order before the first frame. */
  assignments: Assignment[];
  /** Sorted by time. */
  events: AutomationEvent[];
  /** Undefined selects the engine's tail time. */
  tailSec: number | undefined;
  blockSizes: number[];
  tempoBpm: number | undefined;
}

export const USAGE =
  'npm run render -- --input IN.wav --output OUT.wav [--preset NAME_OR_FILE] [--set KEY=VALUE]... ' +
  '[--event SECONDS:KEY=VALUE]... [--tail-sec N] [--block-size N[,N...]] [--tempo-bpm N]';
const MAX_BLOCK_SIZE = 65_536;
const MAX_TEMPO_BPM = 999;

function parseBlockSizes(text: string): number[] {
  const blockSizes = text
    .split(',')
    .map((sizeText) =>
      parseInteger('--block-size', sizeText, 0, MAX_BLOCK_SIZE)
    );
  if (blockSizes.every((blockSize) => blockSize === 0)) {
    throw new Error('--block-size must include a size above 0');
  }
  return blockSizes;
}

/** Returns the parameter defaults, overridden by the preset's values. */
function createInitialAssignments(preset: string | undefined): Assignment[] {
  const presetValues =
    preset === undefined ? [] : convertPresetToValues(resolvePreset(preset));
  return PARAMETERS.map(({ address, defaultValue }) => ({
    address,
    value: presetValues[address] ?? defaultValue
  }));
}

export function parseRenderOptions(commandArguments: string[]): RenderOptions {
  const { values } = parseArgs({
    args: commandArguments,
    options: {
      input: { type: 'string' },
      output: { type: 'string' },
      preset: { type: 'string' },
      set: { type: 'string', multiple: true, default: [] },
      event: { type: 'string', multiple: true, default: [] },
      'tail-sec': { type: 'string' },
      'block-size': { type: 'string', default: '4096' },
      'tempo-bpm': { type: 'string' }
    }
  });
  const {
    input,
    output,
    'tail-sec': tailText,
    'tempo-bpm': tempoText
  } = values;
  if (!input || !output) {
    throw new Error(
      `${input ? '--output' : '--input'} is required. Usage: ${USAGE}`
    );
  }
  return {
    inputPath: resolveArgumentPath(input),
    outputPath: resolveArgumentPath(output),
    assignments: [
      ...createInitialAssignments(values.preset),
      ...values.set.map(parseAssignment)
    ],
    events: values.event
      .map(parseEvent)
      .sort((first, second) => first.timeSec - second.timeSec),
    tailSec:
      tailText === undefined
        ? undefined
        : parseNumber('--tail-sec', tailText, 0, MAX_TIME_SEC),
    blockSizes: parseBlockSizes(values['block-size']),
    tempoBpm:
      tempoText === undefined
        ? undefined
        : parseNumber('--tempo-bpm', tempoText, 1, MAX_TEMPO_BPM)
  };
}
