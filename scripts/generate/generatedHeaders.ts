import path from 'node:path';

import { formatFactoryPresetsHeader } from './factoryPresetsHeader';
import { formatMidiFormatHeader } from './midiFormatHeader';
import { formatParameterTableHeader } from './parameterTableHeader';

export const OUTPUT_DIRECTORY = path.join(
  __dirname,
  '../../packages/client/cpp/plugin/generated'
);

/** The text of each generated header, by file name. */
export const GENERATED_HEADERS: Record<string, string> = {
  'parameter_table.h': formatParameterTableHeader(),
  'factory_presets.h': formatFactoryPresetsHeader(),
  'midi_format.h': formatMidiFormatHeader()
};
