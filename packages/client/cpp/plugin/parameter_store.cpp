#include "plugin/parameter_store.h"

#include <cmath>

namespace braidlight {
namespace {

constexpr int kClearTailAddress = getIndex(ParameterAddress::kClearTailTrigger);

static_assert(std::atomic<float>::is_always_lock_free);
static_assert(std::atomic<std::uint64_t>::is_always_lock_free);

}  // namespace

ParameterStore::ParameterStore() {
  for (const ParameterDefinition& parameter : kParameters) {
    values_[getIndex(parameter.address)] = parameter.defaultValue;
  }
}

ParameterValues ParameterStore::getValues() const {
  ParameterValues values{};
  for (int address = 0; address < kParameterCount; ++address) {
    values[address] = values_[address];
  }
  return values;
}

void ParameterStore::setValue(int address, double value, WriteOrigin origin) {
  if (!std::isfinite(value)) {
    return;
  }
  const float newValue = constrainValue(kParameters[address], value);
  // The bit is cleared before the value is written and set after, so a race between the host and
  // the plugin can publish a value twice but cannot lose one.
  if (origin == WriteOrigin::kHost) {
    dirtyBits_[address] = false;
  }
  if (values_[address].exchange(newValue) == newValue) {
    return;
  }
  if (address == kClearTailAddress && newValue != 0.0F) {
    isClearTailUnpublished_ = origin == WriteOrigin::kPlugin;
    isClearTailRequested_ = true;
  }
  if (origin == WriteOrigin::kPlugin) {
    dirtyBits_[address] = true;
  }
  ++writeCount_;
}

bool ParameterStore::consumeClearTailRequest() {
  if (!isClearTailRequested_.exchange(false)) {
    return false;
  }
  setValue(kClearTailAddress, 0.0, WriteOrigin::kPlugin);
  return true;
}

bool ParameterStore::copyConsistentValues(ParameterValues& values,
                                          std::uint64_t& writeCount) const {
  const std::uint32_t sequenceBeforeCopy = sequence_;
  const std::uint64_t writeCountBeforeCopy = writeCount_;
  const ParameterValues copiedValues = getValues();
  if (sequenceBeforeCopy % 2 != 0 || sequenceBeforeCopy != sequence_) {
    return false;
  }
  values = copiedValues;
  writeCount = writeCountBeforeCopy;
  return true;
}

}  // namespace braidlight
