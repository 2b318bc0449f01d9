import { useState, type ReactElement } from 'react';

import type { HostConnection } from '../HostConnection';
import { SelectField } from './SelectField';

// MIDI 1.0 status bytes for channel 1.
const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const MAX_DATA_BYTE = 127;

const CHANNELS = Array.from({ length: 16 }, (_, index) => index + 1);
const DATA_BYTES = [...Array(MAX_DATA_BYTE + 1).keys()];

export function MidiControls({
  connection
}: {
  connection: HostConnection;
}): ReactElement {
  const [channel, setChannel] = useState(1);
  const [controlNumber, setControlNumber] = useState(21);
  const [noteNumber, setNoteNumber] = useState(36);

  function sendMessage(status: number, number: number, value: number): void {
    void connection.callHost((host) =>
      host.sendMidi([status + channel - 1, number, value])
    );
  }

  function pressPad(): void {
    sendMessage(NOTE_ON, noteNumber, MAX_DATA_BYTE);
  }

  function releasePad(): void {
    sendMessage(NOTE_OFF, noteNumber, 0);
  }

  return (
    <fieldset>
      <legend>MIDI controller</legend>
      <SelectField
        label='Channel'
        options={CHANNELS}
        value={channel}
        onChange={setChannel}
      />
      <SelectField
        label='CC number'
        options={DATA_BYTES}
        value={controlNumber}
        onChange={setControlNumber}
      />
      <label>
        Knob
        <input
          type='range'
          max={MAX_DATA_BYTE}
          defaultValue={64}
          onChange={({ target }) =>
            sendMessage(CONTROL_CHANGE, controlNumber, target.valueAsNumber)
          }
        />
      </label>
      <SelectField
        label='Note number'
        options={DATA_BYTES}
        value={noteNumber}
        onChange={setNoteNumber}
      />
      <button
        onPointerDown={({ currentTarget, pointerId }) => {
          currentTarget.setPointerCapture(pointerId);
          pressPad();
        }}
        onLostPointerCapture={releasePad}
        onClick={({ detail: clickCount }) => {
          // A click from the keyboard has no pointer events.
          if (clickCount === 0) {
            pressPad();
            releasePad();
          }
        }}>
        Pad
      </button>
    </fieldset>
  );
}
