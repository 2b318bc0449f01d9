import { parseSettings, selectCalmerVisualMode } from '../settings';

it.each([undefined, '', '{"visualMode":', 'null', '[]'])(
  'reads %p as the default settings',
  (text) => {
    expect(parseSettings(text)).toEqual({
      lastPresetId: null,
      visualMode: 'expressive',
      reduceMotion: false
    });
  }
);

it('keeps the valid fields beside an invalid one', () => {
  const settings = parseSettings('{"visualMode":7,"reduceMotion":true}');

  expect(settings).toMatchObject({
    visualMode: 'expressive',
    reduceMotion: true
  });
});

it.each([
  ['expressive', 'calm', 'calm'],
  ['still', 'calm', 'still']
] as const)(
  'selects the calmer of %s and %s',
  (first, second, expectedMode) => {
    expect(selectCalmerVisualMode(first, second)).toBe(expectedMode);
  }
);
