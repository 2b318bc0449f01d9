import { PARAMETERS, type ParameterDefinition } from '@braidlight/logic';

export interface Assignment {
  address: number;
  value: number;
}

export interface AutomationEvent extends Assignment {
  timeSec: number;
}

/** `Number` alone also accepts blank text and hexadecimal. */
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** One day, which is longer than any WAV file that the command can write. */
export const MAX_TIME_SEC = 86_400;

export function parseNumber(
  name: string,
  text: string,
  min: number,
  max: number
): number {
  const value = Number(text);
  if (!DECIMAL_PATTERN.test(text.trim()) || value < min || value > max) {
    throw new Error(
      `${name} must be a number from ${min} to ${max}, got ${JSON.stringify(text)}`
    );
  }
  return value;
}

export function parseInteger(
  name: string,
  text: string,
  min: number,
  max: number
): number {
  const value = parseNumber(name, text, min, max);
  if (!Number.isInteger(value)) {
    throw new Error(`${name} must be an integer, got ${value}`);
  }
  return value;
}

function parseChoice(
  name: string,
  text: string,
  choices: readonly string[]
): number {
  if (!choices.includes(text)) {
    throw new Error(
      `${name} must be one of ${choices.join(', ')}, got ${JSON.stringify(text)}`
    );
  }
  return choices.indexOf(text);
}

function parseParameterValue(
  { key, scale, min, max, choices }: ParameterDefinition,
  text: string
): number {
  switch (scale) {
    case 'boolean':
      return parseChoice(key, text, ['false', 'true']);
    case 'enumeration':
      return parseChoice(key, text, choices);
    case 'integer':
      return parseInteger(key, text, min, max);
    default:
      return parseNumber(key, text, min, max);
  }
}

/** Parses `KEY=VALUE`, with the value spelled as in a preset file. */
export function parseAssignment(text: string): Assignment {
  const [, key, valueText] = /^(.+?)=(.*)$/.exec(text) ?? [];
  if (key === undefined || valueText === undefined) {
    throw new Error(`--set must be KEY=VALUE, got ${JSON.stringify(text)}`);
  }
  const parameter = PARAMETERS.find((candidate) => candidate.key === key);
  if (!parameter) {
    const keys = PARAMETERS.map((candidate) => candidate.key);
    throw new Error(`Unknown key "${key}". The keys are ${keys.join(', ')}`);
  }
  return {
    address: parameter.address,
    value: parseParameterValue(parameter, valueText)
  };
}

/** Parses `SECONDS:KEY=VALUE`. */
export function parseEvent(text: string): AutomationEvent {
  const [, timeText, assignmentText] = /^(.+?):(.+=.*)$/.exec(text) ?? [];
  if (timeText === undefined || assignmentText === undefined) {
    throw new Error(
      `--event must be SECONDS:KEY=VALUE, got ${JSON.stringify(text)}`
    );
  }
  return {
    timeSec: parseNumber('--event SECONDS', timeText, 0, MAX_TIME_SEC),
    ...parseAssignment(assignmentText)
  };
}
