import { createPluginInstance } from '../../../../../dev/addon/createPluginInstance';
import type { PluginInstance } from '../../../../../dev/addon/PluginInstance';
import {
  createMappedInstance,
  sendControlValues,
  SIZE_MAPPING
} from '../midi/mappedInstance';
import { createInstance, getAddress, getBaseValue } from '../testInstance';
import { createInstanceWithPreset, PRESET } from './testPreset';

const SIZE = getAddress('size');

function drainEventSummaries(instance: PluginInstance) {
  return instance
    .drainParameterEvents()
    .map(({ type, value }) => `${type} ${value}`);
}

describe('the host is told', () => {
  let instance: PluginInstance;

  beforeEach(() => {
    instance = createMappedInstance(SIZE_MAPPING);
  });

  it('nothing about a new instance', () => {
    expect(createPluginInstance().drainParameterEvents()).toHaveLength(0);
  });

  it('nothing about its own write, or the unpublished value that it replaced', () => {
    instance.setParameter(SIZE, 0.25);
    instance.setHostParameter(SIZE, 1);

    expect(instance.drainParameterEvents()).toHaveLength(0);
  });

  it("the latest of the view's values", () => {
    instance.setParameter(SIZE, 0.25);
    instance.setParameter(SIZE, 1);

    expect(instance.drainParameterEvents()).toEqual([
      { type: 'value', address: SIZE, value: 1 }
    ]);
  });

  it('each event only once', () => {
    instance.beginGesture(SIZE);
    instance.setParameter(SIZE, 1);
    instance.drainParameterEvents();

    expect(instance.drainParameterEvents()).toHaveLength(0);
  });

  it('a value from a MIDI control', () => {
    sendControlValues(instance, [127]);

    expect(drainEventSummaries(instance)).toEqual(['value 1']);
  });

  it('every value that a preset changed', () => {
    const events = createInstanceWithPreset().drainParameterEvents();

    expect(events.map(({ value }) => value)).toEqual(PRESET.values);
  });

  it('each value on the correct side of a gesture boundary', () => {
    instance.setParameter(SIZE, 0);
    instance.beginGesture(SIZE);
    instance.setParameter(SIZE, 0.25);
    instance.endGesture(SIZE);
    instance.setParameter(SIZE, 1);

    expect(drainEventSummaries(instance)).toEqual([
      'value 0',
      'gestureBegin 0',
      'value 0.25',
      'gestureEnd 0.25',
      'value 1'
    ]);
  });

  it('one gesture for two that overlap', () => {
    instance.beginGesture(SIZE);
    instance.beginGesture(SIZE);
    instance.endGesture(SIZE);
    instance.setParameter(SIZE, 1);
    instance.endGesture(SIZE);

    expect(drainEventSummaries(instance)).toEqual([
      'gestureBegin 0.5',
      'value 1',
      'gestureEnd 1'
    ]);
  });

  it('nothing about the end of a gesture that never began', () => {
    instance.endGesture(SIZE);
    instance.beginGesture(SIZE);

    expect(drainEventSummaries(instance)).toEqual(['gestureBegin 0.5']);
  });

  it('the restored value at the end of a gesture that a restore interrupted', () => {
    instance.beginGesture(SIZE);
    instance.setParameter(SIZE, 0.25);
    instance.restoreState({ formatVersion: 1, size: 1 });
    instance.endGesture(SIZE);

    expect(drainEventSummaries(instance)).toEqual([
      'gestureBegin 0.5',
      'gestureEnd 1'
    ]);
  });

  it('the end of a gesture whose view disappeared', () => {
    instance.beginGesture(SIZE);
    instance.beginGesture(SIZE);

    instance.endAllGestures();

    expect(drainEventSummaries(instance)).toEqual([
      'gestureBegin 0.5',
      'gestureEnd 0.5'
    ]);
  });
});

describe('a host write of the value that was published last', () => {
  let instance: PluginInstance;

  beforeEach(() => {
    instance = createInstance();
    instance.setParameter(SIZE, 0.25);
    instance.drainParameterEvents();
  });

  it('is a late echo, which does not undo a newer value', () => {
    instance.setParameter(SIZE, 1);

    instance.setHostParameter(SIZE, 0.25);

    expect(drainEventSummaries(instance)).toEqual(['value 1']);
  });

  it('is applied after the host has written another value', () => {
    instance.setHostParameter(SIZE, 1);

    instance.setHostParameter(SIZE, 0.25);

    expect(getBaseValue(instance, 'size')).toBe(0.25);
  });

  it('is applied after a restore', () => {
    instance.restoreState({ formatVersion: 1, size: 1 });

    instance.setHostParameter(SIZE, 0.25);

    expect(getBaseValue(instance, 'size')).toBe(0.25);
  });
});
