#pragma once

#include <array>

#include "dsp/line_mixing.h"

namespace braidlight {

/// The length of each feedback line, in samples.
using LineLengths = std::array<int, kLineCount>;

/// Returns the length of line `lineIndex` at `size`. The lengths at one Size are distinct primes,
/// so they are mutually prime. Any thread.
int computeLineLength(int lineIndex, float size, double sampleRate);

/// Returns the length of every line at `size`. Any thread.
LineLengths computeLineLengths(float size, double sampleRate);

/// Returns the mean length of the lines at `size`. Any thread.
float computeMeanLengthSec(float size);

}  // namespace braidlight
