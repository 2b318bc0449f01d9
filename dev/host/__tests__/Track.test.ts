import { ORBIT_MODES, PARAMETERS_BY_KEY } from '@braidlight/logic';

import { createAudioBlock } from '../../protocol/audioStream';
import { Track } from '../Track';

const { orbit1Enabled, orbit1Mode } = PARAMETERS_BY_KEY;

it("brings a one-bar Sync Orbit to its peak after one beat of the host's tempo", () => {
  const track = new Track(() => undefined);
  track.settings = { isPlaying: true, tempoBpm: 75, isOffline: false };
  track.instance.setHostParameter(orbit1Enabled.address, 1);
  track.instance.setHostParameter(
    orbit1Mode.address,
    ORBIT_MODES.indexOf('sync')
  );

  // One beat lasts 0.8 s, which is 50 blocks.
  for (let blockIndex = 0; blockIndex < 50; blockIndex++) {
    track.renderBlock(createAudioBlock());
  }

  expect(track.getViewState().snapshot?.orbitOutputs[0]).toBeCloseTo(1, 2);
});
