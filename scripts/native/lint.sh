#!/usr/bin/env bash
# Checks the format of all C++ and Objective-C++ files, then runs clang-tidy on the C++ files.
# Needs the headers of GoogleTest and LADSPA.
set -euo pipefail
cd "$(dirname "$0")/../.."

git ls-files -z '*.h' '*.cpp' '*.m' '*.mm' | xargs -0 clang-format-19 --dry-run --Werror

# One translation unit per directory is ten times faster than one per file, because clang-tidy spends
# most of its time in the standard headers. File-local names must be unique within a directory.
# The sources of bridge/ need codegen's output and folly, so their CMake build runs clang-tidy.
rm -rf build/lint
mkdir -p build/lint
for source in $(git ls-files '*.cpp' ':(exclude,glob)packages/client/cpp/bridge/*.cpp'); do
  echo "#include \"$PWD/$source\"" >>"build/lint/$(dirname "$source" | tr / -).cpp"
done

# -fno-caret-diagnostics hides the count of warnings that were suppressed in system headers.
printf '%s\n' build/lint/*.cpp | xargs -P "$(getconf _NPROCESSORS_ONLN)" -I {} \
  clang-tidy-19 --quiet --checks=-bugprone-suspicious-include {} -- \
  -std=c++20 -fno-caret-diagnostics -DNAPI_CPP_EXCEPTIONS -I "$PWD/packages/client/cpp" \
  -isystem node_modules/node-addon-api -isystem node_modules/node-api-headers/include
