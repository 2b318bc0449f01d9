/** Why a file is not a valid preset. `field` is a dotted path, such as `params.decaySec`. */
export type PresetRejection =
  | { kind: 'tooLarge' | 'unreadable' | 'notUtf8' }
  | { kind: 'empty' | 'invalidJson' | 'notPreset' }
  | { kind: 'unsupportedVersion'; formatVersion: number }
  | { kind: 'missingField' | 'invalidField'; field: string }
  | {
      kind: 'outOfRange';
      field: string;
      value: number;
      min: number;
      max: number;
    };

export const MAX_PRESET_FILE_BYTES = 1_000_000;

function describeRejection(rejection: PresetRejection): string {
  switch (rejection.kind) {
    case 'tooLarge':
      return `the file exceeds ${MAX_PRESET_FILE_BYTES} bytes`;
    case 'unreadable':
      return 'the file cannot be read';
    case 'notUtf8':
      return 'the file is not UTF-8 text';
    case 'empty':
      return 'the file is empty';
    case 'invalidJson':
      return 'the file is not valid JSON';
    case 'notPreset':
      return 'the JSON is not an object with a numeric formatVersion';
    case 'unsupportedVersion':
      return `formatVersion ${rejection.formatVersion} is not supported`;
    case 'missingField':
      return `${rejection.field} is missing`;
    case 'invalidField':
      return `${rejection.field} has an invalid value`;
    case 'outOfRange':
      return `${rejection.field} must be ${rejection.min} to ${rejection.max}, got ${rejection.value}`;
  }
}

export class PresetFileError extends Error {
  readonly rejection: PresetRejection;

  constructor(rejection: PresetRejection) {
    super(describeRejection(rejection));
    this.name = 'PresetFileError';
    this.rejection = rejection;
  }
}
