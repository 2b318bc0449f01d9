import { convertPresetToValues, type Preset } from '@braidlight/logic';

import { FACTORY_PRESETS } from '../../packages/client/src/data/factoryPresets';
import {
  formatArray,
  formatConstantName,
  formatFloatLiteral,
  formatHeader
} from './cppSyntax';

function formatPreset(preset: Preset): string {
  const fields = [
    JSON.stringify(preset.id),
    JSON.stringify(preset.name),
    `VisualMode::${formatConstantName(preset.visualMode)}`
  ];
  const values = convertPresetToValues(preset).map(formatFloatLiteral);
  return `{${fields.join(', ')},\n     {${values.join(', ')}}}`;
}

export function formatFactoryPresetsHeader(): string {
  return formatHeader(
    ['<array>', '"plugin/generated/parameter_table.h"'],
    `
struct FactoryPreset {
  const char* id;
  const char* name;
  VisualMode visualMode;
  /// Indexed by address.
  std::array<float, kPresetValueCount> values;
};

${formatArray('FactoryPreset', 'kFactoryPresets', FACTORY_PRESETS.map(formatPreset))}`
  );
}
