#include "plugin/parameter_values.h"

#include <algorithm>
#include <cmath>
#include <limits>

namespace braidlight {

int convertToIndex(double number) {
  const bool isIndex =
      number >= 0.0 && number <= std::numeric_limits<int>::max() && number == std::floor(number);
  return isIndex ? static_cast<int>(number) : -1;
}

float constrainValue(const ParameterDefinition& parameter, double value) {
  const double clampedValue = std::clamp<double>(value, parameter.min, parameter.max);
  if (parameter.scale == ParameterScale::kLinear ||
      parameter.scale == ParameterScale::kLogarithmic) {
    return static_cast<float>(clampedValue);
  }
  // Rounding the offset from min never yields -0, and rounds halves as the TypeScript copy does.
  return parameter.min + static_cast<float>(std::round(clampedValue - parameter.min));
}

float convertValueToPosition(const ParameterDefinition& parameter, float value) {
  const float clampedValue = std::clamp(value, parameter.min, parameter.max);
  if (parameter.scale == ParameterScale::kLogarithmic) {
    return std::log(clampedValue / parameter.min) / std::log(parameter.max / parameter.min);
  }
  return (clampedValue - parameter.min) / (parameter.max - parameter.min);
}

float convertPositionToValue(const ParameterDefinition& parameter, float position) {
  // min * (max / min) can round to just below max.
  if (position >= 1.0F) {
    return parameter.max;
  }
  const float value = parameter.scale == ParameterScale::kLogarithmic
                          ? parameter.min * std::pow(parameter.max / parameter.min, position)
                          : parameter.min + (parameter.max - parameter.min) * position;
  return constrainValue(parameter, value);
}

PresetValues createPresetValues(std::span<const double> numbers) {
  PresetValues values{};
  for (std::size_t address = 0; address < values.size(); ++address) {
    const ParameterDefinition& parameter = kParameters[address];
    const bool isUsable = address < numbers.size() && std::isfinite(numbers[address]);
    values[address] =
        isUsable ? constrainValue(parameter, numbers[address]) : parameter.defaultValue;
  }
  return values;
}

}  // namespace braidlight
