#pragma once

#include <array>
#include <atomic>
#include <cstdint>

#include "plugin/parameter_values.h"

namespace braidlight {

/// A write from `kPlugin` sets a dirty bit, because the host does not know the new value.
enum class WriteOrigin : std::uint8_t { kHost, kPlugin };

/// The base value of every parameter. No method locks or allocates. Every `address` must be valid.
class ParameterStore {
 public:
  /// Makes the writes during its lifetime reach the render thread together. At most one may exist
  /// at a time.
  class Transaction {
   public:
    explicit Transaction(ParameterStore& store) : store_(store) { ++store_.sequence_; }
    ~Transaction() { ++store_.sequence_; }
    Transaction(const Transaction&) = delete;
    Transaction& operator=(const Transaction&) = delete;

   private:
    ParameterStore& store_;
  };

  ParameterStore();

  /// Any thread.
  [[nodiscard]] float getValue(int address) const { return values_[address]; }

  /// Any thread. The result can hold part of a concurrent transaction.
  [[nodiscard]] ParameterValues getValues() const;

  /// Constrains `value`, and ignores a non-finite one. Any thread.
  void setValue(int address, double value, WriteOrigin origin);

  /// Updates `values` and `writeCount` and returns true if there were writes since `writeCount`.
  /// Leaves both alone while a transaction is open. Render thread.
  bool copyIfChanged(ParameterValues& values, std::uint64_t& writeCount) const {
    return writeCount != writeCount_ && copyConsistentValues(values, writeCount);
  }

  /// Clears the parameter's dirty bit and returns its previous state. Any thread.
  bool consumeDirtyBit(int address) { return dirtyBits_[address].exchange(false); }

  /// Turns `clearTailTrigger` off and returns true if it was turned on since the previous call,
  /// however briefly. Render thread.
  bool consumeClearTailRequest();

  /// Returns true if a write from `kPlugin` turned `clearTailTrigger` on since the previous call,
  /// however briefly. Any thread.
  bool consumeUnpublishedClearTail() { return isClearTailUnpublished_.exchange(false); }

 private:
  bool copyConsistentValues(ParameterValues& values, std::uint64_t& writeCount) const;

  std::array<std::atomic<float>, kParameterCount> values_{};
  std::array<std::atomic<bool>, kParameterCount> dirtyBits_{};
  /// Odd while a transaction is open.
  std::atomic<std::uint32_t> sequence_{0};
  /// Starts at 1, so that a reader whose count is 0 copies the initial values.
  std::atomic<std::uint64_t> writeCount_{1};
  std::atomic<bool> isClearTailRequested_{false};
  std::atomic<bool> isClearTailUnpublished_{false};
};

}  // namespace braidlight
