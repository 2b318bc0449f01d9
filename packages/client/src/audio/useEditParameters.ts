import { useCallback } from 'react';

import { useAudioUnitConnection } from './AudioUnitContext';
import type { ParameterValues } from './SoundEditor';

/** For edits without a drag, such as a switch. A worklet calls the result through `scheduleOnRN`. */
export function useEditParameters(): (values: ParameterValues) => void {
  const { editor } = useAudioUnitConnection();
  return useCallback((values) => editor.editParameters(values), [editor]);
}
