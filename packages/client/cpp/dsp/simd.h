#pragma once

#include <array>
#include <cstdint>
#include <cstring>

namespace braidlight {

/// 128-bit vectors on the GCC and clang vector extension: NEON on arm64, SSE2 on x86-64.
/// The functions below have no state, so any thread may call them.
using Float4 = float __attribute__((vector_size(16)));
using Int4 = std::int32_t __attribute__((vector_size(16)));

inline constexpr int kLaneCount = 4;
inline constexpr Float4 kLaneIndexes = {0.0F, 1.0F, 2.0F, 3.0F};

/// Loads four samples. `source` needs no alignment.
inline Float4 loadFloat4(const float* source) {
  Float4 value;
  std::memcpy(&value, source, sizeof(value));
  return value;
}

/// Stores four samples. `destination` needs no alignment.
inline void storeFloat4(float* destination, Float4 value) {
  std::memcpy(destination, &value, sizeof(value));
}

inline Float4 broadcastFloat4(float value) { return Float4{value, value, value, value}; }

inline Float4 getMaximum(Float4 first, Float4 second) { return first > second ? first : second; }

inline Float4 getMinimum(Float4 first, Float4 second) { return first < second ? first : second; }

inline Float4 getMagnitude(Float4 value) {
  return reinterpret_cast<Float4>(reinterpret_cast<Int4>(value) & INT32_MAX);
}

inline float sumLanes(Float4 value) { return (value[0] + value[1]) + (value[2] + value[3]); }

inline float getLargestLane(Float4 value) {
  const Float4 pairs = getMaximum(value, __builtin_shufflevector(value, value, 2, 3, 0, 1));
  return pairs[0] > pairs[1] ? pairs[0] : pairs[1];
}

/// Four vectors: four frames of four signals, either one signal or one frame per vector.
using Float4x4 = std::array<Float4, kLaneCount>;

inline Float4x4 transposeMatrix(const Float4x4& rows) {
  const Float4 low01 = __builtin_shufflevector(rows[0], rows[1], 0, 4, 1, 5);
  const Float4 low23 = __builtin_shufflevector(rows[2], rows[3], 0, 4, 1, 5);
  const Float4 high01 = __builtin_shufflevector(rows[0], rows[1], 2, 6, 3, 7);
  const Float4 high23 = __builtin_shufflevector(rows[2], rows[3], 2, 6, 3, 7);
  return {__builtin_shufflevector(low01, low23, 0, 1, 4, 5),
          __builtin_shufflevector(low01, low23, 2, 3, 6, 7),
          __builtin_shufflevector(high01, high23, 0, 1, 4, 5),
          __builtin_shufflevector(high01, high23, 2, 3, 6, 7)};
}

}  // namespace braidlight
