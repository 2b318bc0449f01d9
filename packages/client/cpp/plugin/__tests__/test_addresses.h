#pragma once

#include "plugin/parameter_values.h"

namespace braidlight {

inline constexpr int kMixAddress = getIndex(ParameterAddress::kMix);
inline constexpr int kSizeAddress = getIndex(ParameterAddress::kSize);

}  // namespace braidlight
