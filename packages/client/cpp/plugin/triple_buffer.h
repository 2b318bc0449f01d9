#pragma once

#include <array>
#include <atomic>

namespace braidlight {

/// Passes the latest `Value` from one writer to one reader. Neither side waits or allocates.
template <typename Value>
class TripleBuffer {
 public:
  /// One thread at a time.
  void writeValue(const Value& value) {
    slots_[writeIndex_] = value;
    writeIndex_ = sharedIndex_.exchange(writeIndex_ | kUnreadFlag) & ~kUnreadFlag;
  }

  /// Returns null if nothing was written since the previous call. The result is valid until the
  /// next call. One thread at a time.
  const Value* readNewValue() {
    if ((sharedIndex_ & kUnreadFlag) == 0) {
      return nullptr;
    }
    readIndex_ = sharedIndex_.exchange(readIndex_) & ~kUnreadFlag;
    return &slots_[readIndex_];
  }

 private:
  static constexpr unsigned kUnreadFlag = 4;

  std::array<Value, 3> slots_{};
  unsigned writeIndex_ = 0;
  std::atomic<unsigned> sharedIndex_{1};
  unsigned readIndex_ = 2;
};

}  // namespace braidlight
