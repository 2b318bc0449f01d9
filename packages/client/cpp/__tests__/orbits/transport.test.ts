import {
  computeSine,
  createOrbitInstance,
  expectWave,
  PLAYING,
  QUARTER_NOTE_SYNC,
  recordOrbits
} from './recordOrbits';

describe('a Sync Orbit', () => {
  it.each([100_000.25, -1.75])('follows a jump to beat %d', (beatPosition) => {
    const instance = createOrbitInstance(QUARTER_NOTE_SYNC);
    recordOrbits(instance, 0.3, PLAYING);

    const { orbit1Outputs } = recordOrbits(instance, 1, {
      ...PLAYING,
      beatPosition
    });

    expectWave(orbit1Outputs, (timeSec) => computeSine(0.25 + timeSec / 0.5));
  });

  it('follows a tempo change with no jump', () => {
    const instance = createOrbitInstance(QUARTER_NOTE_SYNC);
    recordOrbits(instance, 0.3, PLAYING);

    const { orbit1Outputs } = recordOrbits(instance, 1, {
      ...PLAYING,
      tempoBpm: 90,
      beatPosition: 0.6
    });

    expectWave(orbit1Outputs, (timeSec) => computeSine(0.6 + 1.5 * timeSec));
  });

  it.each([
    ['four bars of 4/4', 16],
    ['a partial bar of one beat', 1],
    ['the first bar of a count-in', -3.5]
  ])('starts a bar of 7/8 on its downbeat after %s', (_, beatPosition) => {
    const instance = createOrbitInstance({
      orbit1Mode: 'sync',
      orbit1SyncDivision: '1'
    });

    const { orbit1Outputs } = recordOrbits(instance, 1, {
      ...PLAYING,
      timeSignatureNumerator: 7,
      timeSignatureDenominator: 8,
      beatPosition,
      downbeatPosition: beatPosition
    });

    expectWave(orbit1Outputs, (timeSec) => computeSine(timeSec / 1.75));
  });

  it.each([20, 19.999_999_99, 0, 5, NaN])(
    'is five bars into a cycle of eight at beat 20, with a reported downbeat of %d',
    (downbeatPosition) => {
      const instance = createOrbitInstance({
        orbit1Mode: 'sync',
        orbit1SyncDivision: '8'
      });

      const { orbit1Outputs } = recordOrbits(instance, 1, {
        ...PLAYING,
        beatPosition: 20,
        downbeatPosition
      });

      expectWave(orbit1Outputs, (timeSec) => computeSine(5 / 8 + timeSec / 16));
    }
  );

  it("is unaffected by a rounding error in the host's beat position", () => {
    const [outputs, expectedOutputs] = [1e-11, 0].map(
      (beatPosition) =>
        recordOrbits(createOrbitInstance(QUARTER_NOTE_SYNC), 1, {
          ...PLAYING,
          beatPosition
        }).orbit1Outputs
    );

    expect(outputs).toEqual(expectedOutputs);
  });

  it('continues at the tempo, with no jump, when the transport stops', () => {
    const instance = createOrbitInstance(QUARTER_NOTE_SYNC);
    recordOrbits(instance, 0.3, { ...PLAYING, tempoBpm: 60 });

    const { orbit1Outputs } = recordOrbits(instance, 1, {
      tempoBpm: 60,
      beatPosition: 0,
      isPlaying: false
    });

    expectWave(orbit1Outputs, (timeSec) => computeSine(0.3 + timeSec));
  });

  it('returns to the beat position when the transport restarts', () => {
    const instance = createOrbitInstance(QUARTER_NOTE_SYNC);
    recordOrbits(instance, 0.3, { ...PLAYING, isPlaying: false });

    const { orbit1Outputs } = recordOrbits(instance, 1, PLAYING);

    expectWave(orbit1Outputs, (timeSec) => computeSine(timeSec / 0.5));
  });

  it('reports the presence of a tempo while the transport is stopped', () => {
    const instance = createOrbitInstance(QUARTER_NOTE_SYNC);

    recordOrbits(instance, 0.01, { ...PLAYING, isPlaying: false });

    expect(instance.getSnapshot()!.hasHostTempo).toBe(true);
  });
});

describe.each([
  ['no transport', undefined],
  ['a tempo of 0', { ...PLAYING, tempoBpm: 0 }],
  ['a tempo of NaN', { ...PLAYING, tempoBpm: NaN }]
])('with %s', (_, transport) => {
  it('Sync falls back to 120 BPM', () => {
    const { orbit1Outputs } = recordOrbits(
      createOrbitInstance(QUARTER_NOTE_SYNC),
      1,
      transport
    );

    expectWave(orbit1Outputs, (timeSec) => computeSine(timeSec / 0.5));
  });

  it('the snapshot reports no host tempo', () => {
    const instance = createOrbitInstance(QUARTER_NOTE_SYNC);
    recordOrbits(instance, 0.01, PLAYING);

    recordOrbits(instance, 0.01, transport);

    expect(instance.getSnapshot()!.hasHostTempo).toBe(false);
  });
});
