import { createPluginInstance } from '../addon/createPluginInstance';
import type { PluginInstance } from '../addon/PluginInstance';
import {
  BLOCK_FRAME_COUNT,
  SAMPLE_RATE,
  type AudioBlock
} from '../protocol/audioStream';
import { DEFAULT_HOST_SETTINGS, type ViewState } from '../protocol/rpc';

const BLOCK_DURATION_MINUTES = BLOCK_FRAME_COUNT / SAMPLE_RATE / 60;

/** The host's only track: a transport and one instance of the effect. */
export class Track {
  instance: PluginInstance;
  settings = DEFAULT_HOST_SETTINGS;
  private beatPosition = 0;

  /** Each new instance calls `readMidiMappings`, as the extension reads MMKV. */
  constructor(private readonly readMidiMappings: () => string | undefined) {
    this.instance = this.createInstance();
  }

  replaceInstance(): void {
    this.instance.destroy();
    this.instance = this.createInstance();
  }

  getViewState(): ViewState {
    return {
      snapshot: this.instance.getSnapshot(),
      loadedPreset: this.instance.getLoadedPreset()
    };
  }

  /** Processes `block` in place. */
  renderBlock(block: AudioBlock): void {
    const { isPlaying, tempoBpm } = this.settings;
    const { beatPosition } = this;
    const channels = [
      block.subarray(0, BLOCK_FRAME_COUNT),
      block.subarray(BLOCK_FRAME_COUNT)
    ];
    this.instance.render(
      channels,
      channels,
      tempoBpm === null ? undefined : { tempoBpm, beatPosition, isPlaying }
    );
    this.beatPosition = isPlaying
      ? beatPosition + (tempoBpm ?? 0) * BLOCK_DURATION_MINUTES
      : 0;
    // This host records no automation.
    this.instance.drainParameterEvents();
  }

  private createInstance(): PluginInstance {
    const instance = createPluginInstance();
    instance.allocate(SAMPLE_RATE);
    instance.setMidiMappings(this.readMidiMappings() ?? '');
    return instance;
  }
}
