#pragma once

#include <cstdint>

namespace braidlight {

/// A seeded linear congruential generator. Unlike the distributions of <random>, it gives the same
/// sequence with every standard library. Use each instance from one thread.
class RandomGenerator {
 public:
  explicit RandomGenerator(std::uint64_t seed) : seed_(seed) { reset(); }

  /// Restarts the sequence.
  void reset() { state_ = seed_ * kMultiplier + kIncrement; }

  /// Returns a uniform value in [0, 1), from the state's 24 highest bits.
  float generateUnipolar() {
    state_ = state_ * kMultiplier + kIncrement;
    return static_cast<float>(state_ >> 40U) * 0x1p-24F;
  }

  /// Returns a uniform value in [-1, 1).
  float generateBipolar() { return 2.0F * generateUnipolar() - 1.0F; }

 private:
  /// Knuth's MMIX constants.
  static constexpr std::uint64_t kMultiplier = 6364136223846793005ULL;
  static constexpr std::uint64_t kIncrement = 1442695040888963407ULL;

  std::uint64_t seed_;
  std::uint64_t state_ = 0;
};

}  // namespace braidlight
