#include "dsp/early_reflections.h"

namespace braidlight {
namespace {

/// Envelope peaks at the rear microphone pair in St Paul's Hall (docs/engine.md). A weight is the
/// measured amplitude with the hall's 2.3 s decay divided out. Mixed polarities keep the taps from
/// summing to a bass boost.
constexpr TapDefinitions kReflectionTaps = {{
    {kLeftChannel, 29.14F, 0.199F},
    {kRightChannel, 16.24F, 0.166F},
    {kLeftChannel, 34.78F, -0.219F},
    {kRightChannel, 47.78F, -0.169F},
    {kLeftChannel, 50.27F, -0.212F},
    {kRightChannel, 54.94F, 0.142F},
    {kLeftChannel, 60.91F, 0.221F},
    {kRightChannel, 62.81F, -0.135F},
}};

/// In the hall, a reflection is up to 6 dB weaker at the other microphone. This is 4 dB.
constexpr float kFarSideGain = 0.63F;
/// Puts the reflections 7 to 15 dB above the diffuse sound around them, as in the hall.
constexpr float kReflectionGain = 0.48F;

}  // namespace

EarlyReflections::EarlyReflections(double sampleRate, int latencyFrameCount)
    : taps_(sampleRate, {kReflectionOctaveCount, kReflectionTaps}, kReflectionGain,
            -latencyFrameCount) {}

void EarlyReflections::process(const StereoDelayLine& history, const Room& room,
                               StereoBlock& output) {
  taps_.setRoom(room);
  mixToStereo(kSilentBlock, taps_.read(history), kFarSideGain, output);
}

}  // namespace braidlight
