import { createPluginInstance } from '../../../../../dev/addon/createPluginInstance';
import { FACTORY_PRESETS } from '../../data/factoryPresets';
import { AudioUnitStore } from '../AudioUnitStore';
import { SoundEditor } from '../SoundEditor';

const SIZE_ADDRESS = 1;

function createEditor() {
  const instance = createPluginInstance();
  const store = new AudioUnitStore(instance, instance.getSnapshot()!);
  return { instance, editor: new SoundEditor(store) };
}

it('reports one gesture to the host when an edit arrives during a drag', () => {
  const { instance, editor } = createEditor();
  editor.beginGesture('mix');

  editor.editParameters({ mix: 0.75 });
  editor.endGesture('mix');

  expect(instance.drainParameterEvents().map(({ type }) => type)).toEqual([
    'gestureBegin',
    'value',
    'gestureEnd'
  ]);
});

describe('undo', () => {
  it('restores the visual mode that a preset load replaced', () => {
    const { instance, editor } = createEditor();
    editor.loadPreset({ ...FACTORY_PRESETS[1]!, visualMode: 'still' });

    editor.undo();

    expect(instance.getState()).toMatchObject({ visualMode: 0 });
  });

  it('keeps a knob gesture separate from a simultaneous field gesture', () => {
    const { instance, editor } = createEditor();
    editor.beginGesture('touchX');
    editor.updateGesture('touchX', 1);
    editor.editParameters({ mix: 0.75 });
    editor.endGesture('touchX');

    editor.undo();

    expect(instance.getState()).toMatchObject({ mix: 0.75 });
  });

  it('keeps a value that the host automated after the gesture', () => {
    const { instance, editor } = createEditor();
    editor.editParameters({ mix: 0.75 });
    instance.setHostParameter(SIZE_ADDRESS, 0.25);

    editor.undo();

    expect(instance.getState()).toMatchObject({ size: 0.25 });
  });

  it('skips a parameter that has an active gesture', () => {
    const { instance, editor } = createEditor();
    editor.editParameters({ mix: 0.75 });
    editor.beginGesture('mix');

    editor.undo();

    expect(instance.getState()).toMatchObject({ mix: 0.75 });
  });

  it('is a gesture for the host', () => {
    const { instance, editor } = createEditor();
    editor.editParameters({ mix: 0.75 });
    instance.drainParameterEvents();

    editor.undo();

    expect(instance.drainParameterEvents().map(({ type }) => type)).toEqual([
      'gestureBegin',
      'value',
      'gestureEnd'
    ]);
  });

  it('has no step for Freeze', () => {
    const { editor } = createEditor();

    editor.editParameters({ freezeEnabled: 1 });

    expect(editor.getHistory().undoStack).toEqual([]);
  });
});

describe('redo', () => {
  it('restores what the host changed between a preset load and its undo', () => {
    const { instance, editor } = createEditor();
    editor.loadPreset(FACTORY_PRESETS[1]!);
    instance.setHostParameter(SIZE_ADDRESS, 0.875);

    editor.undo();
    editor.redo();

    expect(instance.getState()).toMatchObject({ size: 0.875 });
  });

  it('repeats a preset load', () => {
    const { instance, editor } = createEditor();
    editor.loadPreset(FACTORY_PRESETS[1]!);
    const expectedState = instance.getState();
    editor.undo();

    editor.redo();

    expect(instance.getState()).toEqual(expectedState);
  });
});

describe('200 preset loads', () => {
  it('can be undone back to the edited sound', () => {
    const { instance, editor } = createEditor();
    editor.editParameters({ decaySec: 12 });
    const expectedState = instance.getState();
    for (let index = 0; index < 200; index++) {
      editor.loadPreset(FACTORY_PRESETS[index % FACTORY_PRESETS.length]!);
    }

    for (let index = 0; index < 200; index++) {
      editor.undo();
    }

    expect(instance.getState()).toEqual(expectedState);
  });
});
