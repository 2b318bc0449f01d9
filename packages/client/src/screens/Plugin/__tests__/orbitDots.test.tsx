import { FRAME_MS, installFakeFrames } from '../../../../test/frames';
import { findDot, findTrail, ORBIT_1_COLOR } from './canvasQueries';
import { playFrames } from './hostPlayback';
import { ORBIT_ON_SIZE, QUARTER_NOTE_ORBIT, renderInMode } from './visualModes';

installFakeFrames();

describe("an Orbit's dot", () => {
  it('acceptance check 7: completes a cycle every 0.5 s in Sync at 1/4 and 120 BPM', async () => {
    const { instance } = await renderInMode('Expressive', QUARTER_NOTE_ORBIT);
    const positions: number[] = [];

    for (let frameIndex = 0; frameIndex < 112; frameIndex++) {
      await playFrames(instance, 1);
      positions.push(findDot('field-canvas', ORBIT_1_COLOR)!.x);
    }

    const peakTimesSec = positions.flatMap((x, index) =>
      x > positions[index - 1]! && x >= positions[index + 1]!
        ? [(index * FRAME_MS) / 1000]
        : []
    );
    expect((peakTimesSec[3]! - peakTimesSec[0]!) / 3).toBeCloseTo(0.5, 2);
  });

  it('is absent while the Orbit is off', async () => {
    await renderInMode('Expressive');

    expect(findDot('field-canvas', ORBIT_1_COLOR)).toBeUndefined();
  });

  it.each([
    ['a touch target', QUARTER_NOTE_ORBIT],
    ['a knob target', ORBIT_ON_SIZE]
  ])('moves in Still with %s', async (_target, values) => {
    const { instance } = await renderInMode('Still', values);
    const initialX = findDot('field-canvas', ORBIT_1_COLOR)!.x;

    await playFrames(instance, 8);

    expect(findDot('field-canvas', ORBIT_1_COLOR)!.x).toBeGreaterThan(
      initialX + 10
    );
  });

  it('leaves a trail as it moves in Expressive', async () => {
    const { instance } = await renderInMode('Expressive', QUARTER_NOTE_ORBIT);

    await playFrames(instance, 8);

    expect(findTrail()!.getBounds().width).toBeGreaterThan(10);
  });

  it.each(['Calm', 'Still'])('has no trail in %s', async (modeLabel) => {
    await renderInMode(modeLabel, QUARTER_NOTE_ORBIT);

    expect(findTrail()).toBeUndefined();
  });
});
