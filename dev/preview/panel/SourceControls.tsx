import { useState, type ReactElement } from 'react';

import {
  BUILT_IN_SOURCES,
  decodeAudioFile,
  type AudioSource
} from '../audio/sources';
import { SelectField } from './SelectField';

interface SourceControlsProps {
  source: AudioSource;
  onChange: (source: AudioSource) => void;
}

export function SourceControls({
  source,
  onChange
}: SourceControlsProps): ReactElement {
  const [sources, setSources] =
    useState<readonly AudioSource[]>(BUILT_IN_SOURCES);
  const [errorText, setErrorText] = useState('');

  async function openFile(file: File): Promise<void> {
    try {
      const fileSource = await decodeAudioFile(file);
      setSources([...BUILT_IN_SOURCES, fileSource]);
      setErrorText('');
      onChange(fileSource);
    } catch {
      setErrorText(`This browser can't read ${file.name} as audio.`);
    }
  }

  return (
    <>
      <SelectField
        label='Source'
        options={sources}
        value={source}
        formatOption={({ name }) => name}
        onChange={onChange}
      />
      <label>
        Audio file
        <input
          type='file'
          accept='audio/*'
          onChange={({ target }) => {
            const file = target.files?.[0];
            if (file) {
              void openFile(file);
            }
          }}
        />
      </label>
      {errorText && <p role='alert'>{errorText}</p>}
    </>
  );
}
