import {
  expect,
  type FrameLocator,
  type Page,
  type ViewportSize
} from '@playwright/test';

/** More than a knob's range of 200 px. */
const KNOB_DRAG_DISTANCE_PX = 280;

/** The plugin view, alone in `page` or in one of its frames. */
export class PluginView {
  constructor(
    private readonly page: Page,
    readonly root: Page | FrameLocator = page
  ) {}

  getButton(name: string) {
    return this.root.getByRole('button', { name, exact: true });
  }

  getReadout(parameterKey: string) {
    return this.root.getByTestId(`readout-${parameterKey}`);
  }

  getPresetName() {
    return this.root.getByTestId('preset-name');
  }

  async holdKnobAtMaximum(name: string) {
    const knob = this.root.getByRole('slider', { name, exact: true });
    await knob.hover();
    const { x, y, width, height } = (await knob.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(
      x + width / 2,
      y + height / 2 - KNOB_DRAG_DISTANCE_PX,
      { steps: 8 }
    );
  }

  async turnKnobToMaximum(name: string) {
    await this.holdKnobAtMaximum(name);
    await this.page.mouse.up();
  }

  /** Resolves when the view has its new layout. */
  async resizeWindow(size: ViewportSize) {
    const field = this.root.getByTestId('touch-field');
    const previousBox = await field.boundingBox();
    await this.page.setViewportSize(size);
    await expect.poll(() => field.boundingBox()).not.toEqual(previousBox);
  }

  /** The MIDI sheet must be open. */
  async learnMidiControl(name: string, sendMidi: () => Promise<void>) {
    await this.getButton(`Learn ${name}`).click();
    await this.getButton(`Cancel learning ${name}`).waitFor();
    await sendMidi();
    await this.getButton(`Clear ${name} mapping`).waitFor();
  }

  async closeSheet() {
    await this.getButton('Close').click();
    await this.root.getByRole('dialog').waitFor({ state: 'detached' });
  }

  /** Leaves the name prompt open. */
  async enterPresetName(name: string) {
    await this.getPresetName().click();
    await this.getButton('Save as').click();
    await this.root.getByRole('textbox', { name: 'Preset name' }).fill(name);
  }
}
