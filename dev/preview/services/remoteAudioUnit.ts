import type { AudioUnit } from '@braidlight/client/src/audio/AudioUnit';

import type { CommandName, ViewState } from '../../protocol/rpc';
import type { HostConnection } from '../HostConnection';

/** The host's instance. Its getters return the last state that the host sent. */
export async function createRemoteAudioUnit(
  connection: HostConnection
): Promise<AudioUnit> {
  let viewState: ViewState = { snapshot: null, loadedPreset: null };
  // Both counters are kept here, because the instance's own restart from zero with the host.
  let appliedCommandCount = 0;
  let presetRevision = 0;

  function setViewState(nextState: ViewState): void {
    if (
      JSON.stringify(nextState.loadedPreset) !==
      JSON.stringify(viewState.loadedPreset)
    ) {
      presetRevision++;
    }
    viewState = nextState;
  }

  async function subscribeToViewState(): Promise<void> {
    setViewState(
      await connection.callHost((host) => host.subscribeToViewState())
    );
  }

  function createCommand(name: CommandName): (...values: unknown[]) => void {
    return (...commandArguments) => {
      void connection
        .callHost((host) => host.applyCommand(name, commandArguments))
        .then(setViewState)
        .finally(() => {
          if (name !== 'setMidiMappings') {
            appliedCommandCount++;
          }
        });
    };
  }

  await subscribeToViewState();
  connection.subscribe('viewStateChange', setViewState);
  connection.subscribe('connectionChange', (isConnected) => {
    if (isConnected) {
      void subscribeToViewState();
    }
  });

  return {
    getSnapshot: () =>
      viewState.snapshot && {
        ...viewState.snapshot,
        appliedCommandCount,
        presetRevision
      },
    getLoadedPreset: () => viewState.loadedPreset,
    setParameter: createCommand('setParameter'),
    beginGesture: createCommand('beginGesture'),
    endGesture: createCommand('endGesture'),
    loadPreset: createCommand('loadPreset'),
    setLoadedPreset: createCommand('setLoadedPreset'),
    restoreValues: createCommand('restoreValues'),
    setVisualMode: createCommand('setVisualMode'),
    startMidiLearn: createCommand('startMidiLearn'),
    stopMidiLearn: createCommand('stopMidiLearn'),
    setMidiMappings: createCommand('setMidiMappings')
  };
}
