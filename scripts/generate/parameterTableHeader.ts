import {
  ORBIT_MODES,
  PARAM_KEYS,
  PARAMETERS,
  PRESET_VALUE_COUNT,
  VISUAL_MODES,
  type ParameterDefinition
} from '@braidlight/logic';

import { i18n } from '../../packages/client/src/i18n';
import { getChoiceLabels } from '../../packages/client/src/i18n/parameterText';
import {
  formatArray,
  formatConstantName,
  formatEnum,
  formatFloatLiteral,
  formatHeader
} from './cppSyntax';

function getLabelArrayName({ key }: ParameterDefinition): string {
  return `${formatConstantName(key)}Labels`;
}

function formatLabelArray(parameter: ParameterDefinition): string {
  const labels = getChoiceLabels(i18n.t, parameter).map((label) =>
    JSON.stringify(label)
  );
  return formatArray('const char*', getLabelArrayName(parameter), labels);
}

function formatDefinition(parameter: ParameterDefinition): string {
  const { key, min, max, defaultValue, scale, unit } = parameter;
  const fields = [
    `ParameterAddress::${formatConstantName(key)}`,
    JSON.stringify(key),
    JSON.stringify(i18n.t(`parameters.${key}`)),
    ...[min, max, defaultValue].map(formatFloatLiteral),
    `ParameterScale::${formatConstantName(scale)}`,
    `ParameterUnit::${formatConstantName(unit)}`,
    scale === 'enumeration' ? getLabelArrayName(parameter) : '{}'
  ];
  return `{${fields.join(', ')}}`;
}

export function formatParameterTableHeader(): string {
  const keys = PARAMETERS.map(({ key }) => key);
  const scales = [...new Set(PARAMETERS.map(({ scale }) => scale))];
  const units = [...new Set(PARAMETERS.map(({ unit }) => unit))];
  const enumerations = PARAMETERS.filter(
    ({ scale }) => scale === 'enumeration'
  );
  return formatHeader(
    ['<array>', '<cstdint>', '<span>'],
    `
inline constexpr int kParameterCount = ${PARAMETERS.length};
/// A preset holds the values at addresses below this count.
inline constexpr int kPresetValueCount = ${PRESET_VALUE_COUNT};
/// An Orbit's target is an address below this count.
inline constexpr int kSoundParameterCount = ${PARAM_KEYS.length};

${formatEnum('ParameterAddress', keys)}

${formatEnum('ParameterScale', scales)}

${formatEnum('ParameterUnit', units)}

${formatEnum('OrbitMode', ORBIT_MODES)}

${formatEnum('VisualMode', VISUAL_MODES)}

struct ParameterDefinition {
  ParameterAddress address;
  const char* key;
  /// The name that a host shows.
  const char* name;
  float min;
  float max;
  float defaultValue;
  ParameterScale scale;
  ParameterUnit unit;
  /// An enumeration's labels, by value. Empty for every other scale.
  std::span<const char* const> choiceLabels;
};

${enumerations.map(formatLabelArray).join('\n\n')}

/// Indexed by address.
${formatArray('ParameterDefinition', 'kParameters', PARAMETERS.map(formatDefinition))}`
  );
}
