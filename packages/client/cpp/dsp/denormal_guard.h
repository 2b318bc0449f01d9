#pragma once

#include <cstdint>

namespace braidlight {

/// Makes the calling thread's CPU treat denormal numbers as zero, and restores the previous
/// floating-point mode at the end of the scope. Any thread.
class DenormalGuard {
 public:
  DenormalGuard() : previousMode_(readMode()) { writeMode(previousMode_ | kFlushToZeroMask); }
  ~DenormalGuard() { writeMode(previousMode_); }

  DenormalGuard(const DenormalGuard&) = delete;
  DenormalGuard& operator=(const DenormalGuard&) = delete;

 private:
#if defined(__aarch64__)
  using Mode = std::uint64_t;
  /// The FZ bit of FPCR.
  static constexpr Mode kFlushToZeroMask = 0x1000000;

  static Mode readMode() {
    Mode mode = 0;
    asm volatile("mrs %0, fpcr" : "=r"(mode));
    return mode;
  }

  static void writeMode(Mode mode) { asm volatile("msr fpcr, %0" : : "r"(mode) : "memory"); }
#elif defined(__x86_64__)
  using Mode = std::uint32_t;
  /// The FTZ and DAZ bits of MXCSR.
  static constexpr Mode kFlushToZeroMask = 0x8040;

  static Mode readMode() {
    Mode mode = 0;
    asm volatile("stmxcsr %0" : "=m"(mode));
    return mode;
  }

  static void writeMode(Mode mode) { asm volatile("ldmxcsr %0" : : "m"(mode) : "memory"); }
#else
#error "DenormalGuard supports arm64 and x86-64 only"
#endif

  Mode previousMode_;
};

}  // namespace braidlight
