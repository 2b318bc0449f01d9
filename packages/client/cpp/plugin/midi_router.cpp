#include "plugin/midi_router.h"

namespace braidlight {

void MidiRouter::startLearn(const ParameterDefinition& parameter) {
  const bool acceptsNotes = parameter.scale == ParameterScale::kBoolean;
  learnCapture_ =
      Capture{acceptsNotes ? CaptureStatus::kAwaitingAny : CaptureStatus::kAwaitingController, {}};
}

void MidiRouter::stopLearn() { learnCapture_ = Capture{CaptureStatus::kIdle, {}}; }

std::optional<MidiControl> MidiRouter::getLastControl() const {
  return getCapturedControl(lastCapture_);
}

std::optional<MidiControl> MidiRouter::getLearnedControl() const {
  return getCapturedControl(learnCapture_);
}

void MidiRouter::routeMessage(const MidiMessage& message) {
  lastCapture_.store({CaptureStatus::kCaptured, message.control}, std::memory_order_relaxed);
  const Capture learnCapture = learnCapture_;
  const bool isLearnArmed = learnCapture.status != CaptureStatus::kIdle;
  if (isLearnArmed) {
    captureControl(learnCapture, message);
  }
  updateBindings();
  for (int address = 0; address < kParameterCount; ++address) {
    std::optional<MidiBinding>& binding = bindings_[address];
    if (!binding || !binding->matchesControl(message.control)) {
      continue;
    }
    if (isLearnArmed) {
      binding->trackControlPosition(message.position);
    } else if (const auto value =
                   binding->applyControlPosition(message.position, store_.getValue(address))) {
      store_.setValue(address, *value, WriteOrigin::kPlugin);
    }
  }
}

std::optional<MidiControl> MidiRouter::getCapturedControl(Capture capture) {
  if (capture.status != CaptureStatus::kCaptured) {
    return std::nullopt;
  }
  return capture.control;
}

void MidiRouter::captureControl(Capture learnCapture, const MidiMessage& message) {
  const bool isEligible =
      message.control.isNote
          ? learnCapture.status == CaptureStatus::kAwaitingAny && message.position > 0.0F
          : learnCapture.status != CaptureStatus::kCaptured;
  if (isEligible) {
    // The exchange fails if another thread has stopped Learn since `learnCapture` was read.
    learnCapture_.compare_exchange_strong(learnCapture,
                                          {CaptureStatus::kCaptured, message.control});
  }
}

void MidiRouter::updateBindings() {
  const MidiMappingTable* mappings = mappings_.readNewValue();
  if (mappings == nullptr) {
    return;
  }
  for (int address = 0; address < kParameterCount; ++address) {
    const std::optional<MidiMapping>& mapping = (*mappings)[address];
    std::optional<MidiBinding>& binding = bindings_[address];
    // An unchanged mapping keeps its toggle and pickup history.
    if (!mapping) {
      binding.reset();
    } else if (!binding || binding->getMapping() != *mapping) {
      binding.emplace(kParameters[address], *mapping);
    }
  }
}

}  // namespace braidlight
