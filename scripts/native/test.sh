#!/usr/bin/env bash
# Builds and runs the GoogleTest suite once per argument.
# Each argument names a preset of packages/client/cpp/CMakePresets.json: asan, tsan, clang or arm64.
set -euo pipefail
cd "$(dirname "$0")/../.."

: "${1:?usage: scripts/native/test.sh PRESET...}"
for preset in "$@"; do
  echo "Native tests: $preset"
  cmake -S packages/client/cpp --preset "$preset" >/dev/null
  cmake --build "build/$preset" --parallel "${CMAKE_BUILD_PARALLEL_LEVEL:-$(getconf _NPROCESSORS_ONLN)}" >/dev/null
  ctest --test-dir "build/$preset" --output-on-failure --no-tests=error
done
