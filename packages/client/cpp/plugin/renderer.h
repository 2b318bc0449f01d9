#pragma once

#include <cstdint>

#include "dsp/effect_processor.h"
#include "plugin/musical_clock.h"
#include "plugin/orbit_generator.h"
#include "plugin/parameter_store.h"
#include "plugin/render_buffers.h"
#include "plugin/shared_render_state.h"

namespace braidlight {

/// The part of an instance that exists while it is allocated. At the start of each block it gives
/// the effect the store's values, modulated by the Orbits.
class Renderer {
 public:
  /// Allocates all memory. Not on the render thread, and not during a transaction of `store`.
  Renderer(double sampleRate, ParameterStore& store, SharedRenderState& sharedState);

  /// Returns the longest tail that `baseValues` and their modulation can produce. Any thread.
  static double computeTailSec(const ParameterValues& baseValues);

  /// Render thread.
  void setTransport(const Transport& transport);

  /// Render thread.
  void render(const RenderBuffers& buffers);

 private:
  void reset();
  void startBlock();
  void updateWetLevel();

  ParameterStore& store_;
  SharedRenderState& sharedState_;
  MusicalClock clock_;
  OrbitGenerator orbitGenerator_;
  ParameterValues baseValues_;
  std::uint64_t storeWriteCount_ = 0;
  EffectParameters effectParameters_;
  float wetLevelReleaseGain_;
  float wetLevel_ = 0.0F;
  EffectProcessor processor_;
};

}  // namespace braidlight
