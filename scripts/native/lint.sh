#!/usr/bin/env bash
# Checks the format of all C++ and Objective-C++ files, then runs clang-tidy on the engine.
set -euo pipefail
cd "$(dirname "$0")/../.."

git ls-files -z '*.h' '*.cpp' '*.m' '*.mm' | xargs -0 clang-format-19 --dry-run --Werror

# One translation unit per directory is ten times faster than one per file, because clang-tidy spends
# most of its time in the standard headers. File-local names must be unique within a directory.
mkdir -p build/lint
for directory in dsp plugin; do
  printf '#include "%s"\n' "$PWD/packages/client/cpp/$directory"/*.cpp >"build/lint/$directory.cpp"
  # -fno-caret-diagnostics hides the count of warnings that were suppressed in system headers.
  clang-tidy-19 --quiet --checks=-bugprone-suspicious-include "build/lint/$directory.cpp" \
    -- -std=c++20 -I "$PWD/packages/client/cpp" -fno-caret-diagnostics
done
