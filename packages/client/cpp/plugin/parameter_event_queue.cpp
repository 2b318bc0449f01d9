#include "plugin/parameter_event_queue.h"

#include <utility>

namespace braidlight {

void ParameterEventQueue::beginGesture(int address) {
  if (++openGestureCounts_[address] == 1) {
    enqueueBoundary(ParameterEventType::kGestureBegin, address);
  }
}

void ParameterEventQueue::endGesture(int address) {
  if (openGestureCounts_[address] == 0) {
    return;
  }
  if (--openGestureCounts_[address] == 0) {
    enqueueBoundary(ParameterEventType::kGestureEnd, address);
  }
}

void ParameterEventQueue::endAllGestures() {
  for (int address = 0; address < kParameterCount; ++address) {
    while (openGestureCounts_[address] > 0) {
      endGesture(address);
    }
  }
}

std::vector<ParameterEvent> ParameterEventQueue::drainEvents() {
  for (int address = 0; address < kParameterCount; ++address) {
    enqueueDirtyValue(address);
  }
  return std::exchange(events_, {});
}

void ParameterEventQueue::enqueueDirtyValue(int address) {
  if (!store_.consumeDirtyBit(address)) {
    return;
  }
  const float value = store_.getValue(address);
  // The trigger is on for less than one block, but the host must see it on to record it.
  if (address == getIndex(ParameterAddress::kClearTailTrigger) &&
      store_.consumeUnpublishedClearTail() && value == 0.0F) {
    events_.push_back({ParameterEventType::kValue, address, 1.0F});
  }
  events_.push_back({ParameterEventType::kValue, address, value});
}

void ParameterEventQueue::enqueueBoundary(ParameterEventType type, int address) {
  enqueueDirtyValue(address);
  events_.push_back({type, address, store_.getValue(address)});
}

}  // namespace braidlight
