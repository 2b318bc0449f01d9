import type { ImportFailure } from '../../../data/PresetStore';
import { i18n } from '../../../i18n';
import { describeFailureCause } from '../importFailureText';

describe('describeFailureCause', () => {
  it.each<[ImportFailure['cause'], string]>([
    [{ kind: 'tooLarge' }, 'over 1 MB'],
    [{ kind: 'unreadable' }, "couldn't be opened"],
    [{ kind: 'notUtf8' }, "isn't UTF-8 text"],
    [{ kind: 'unsupportedVersion', formatVersion: 2 }, 'preset format 2,'],
    [
      { kind: 'missingField', field: 'params.predelayMs' },
      'Pre-delay is missing.'
    ],
    [
      { kind: 'missingField', field: 'createdAt' },
      'Its creation date is missing.'
    ],
    [
      { kind: 'invalidField', field: 'orbits.1.mode' },
      'Orbit 2 mode has a value'
    ],
    [
      { kind: 'invalidField', field: 'orbits.0.index' },
      'Its list of two Orbits has a value'
    ],
    [
      { kind: 'invalidField', field: 'name' },
      'Its name must be 1 to 40 characters long.'
    ],
    [
      {
        kind: 'outOfRange',
        field: 'params.decaySec',
        value: 99,
        min: 0.2,
        max: 60
      },
      'Decay is 99, but must be from 0.2 to 60.'
    ],
    [
      {
        kind: 'outOfRange',
        field: 'orbits.0.rateHz',
        value: 0,
        min: 0.01,
        max: 10
      },
      'Orbit 1 rate is 0, but must be from 0.01 to 10.'
    ],
    [{ kind: 'writeFailed' }, 'free space']
  ])('describes %j with "%s"', (cause, expectedText) => {
    expect(
      describeFailureCause(i18n.t, { fileName: 'a.json', cause })
    ).toContain(expectedText);
  });
});
