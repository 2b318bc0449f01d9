# The host build of the engine. The Xcode project compiles the same sources for the phone.
cmake_minimum_required(VERSION 3.20)
project(braidlight LANGUAGES CXX)

option(BRAIDLIGHT_BUILD_TESTS "Build the GoogleTest executables" OFF)
option(BRAIDLIGHT_BUILD_BRIDGE "Build bridge/, which needs codegen output, folly and Boost" OFF)
set(BRAIDLIGHT_TEST_FILTER "*" CACHE STRING "The GoogleTest filter that ctest applies")

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)
set(CMAKE_CXX_EXTENSIONS OFF)
set(CMAKE_CXX_VISIBILITY_PRESET hidden)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)
add_compile_options(-Wall -Wextra)

file(GLOB dsp_sources CONFIGURE_DEPENDS dsp/*.cpp)
file(GLOB plugin_sources CONFIGURE_DEPENDS plugin/*.cpp)
add_library(braidlight_engine STATIC ${dsp_sources} ${plugin_sources})
target_include_directories(braidlight_engine PUBLIC ${CMAKE_CURRENT_SOURCE_DIR})
target_compile_features(braidlight_engine PUBLIC cxx_std_20)
# The block loops are vectorized only when optimized, so every build type uses -O3.
target_compile_options(braidlight_engine PRIVATE -O3)

# Parsing the standard headers takes most of a cold build. With CMAKE_UNITY_BUILD on, they are
# precompiled for dsp/, and plugin/ is one translation unit.
if(CMAKE_UNITY_BUILD)
  target_precompile_headers(braidlight_engine PRIVATE <algorithm> <array> <cmath> <span> <vector>)
  set_target_properties(braidlight_engine PROPERTIES UNITY_BUILD_MODE GROUP)
  set_source_files_properties(${plugin_sources} PROPERTIES UNITY_GROUP plugin)
endif()

add_subdirectory(bench EXCLUDE_FROM_ALL)

if(BRAIDLIGHT_BUILD_TESTS)
  # GoogleTest is built from source, so that it matches the sanitizers and the target CPU.
  set(GOOGLETEST_SOURCE_DIR /usr/src/googletest CACHE PATH "GoogleTest's source directory")
  set(BUILD_GMOCK OFF CACHE BOOL "")
  add_subdirectory(${GOOGLETEST_SOURCE_DIR} googletest EXCLUDE_FROM_ALL)

  enable_testing()
  function(add_test_executable name)
    add_executable(${name} ${ARGN})
    target_link_libraries(${name} PRIVATE braidlight_engine GTest::gtest_main ${CMAKE_DL_LIBS})
    add_test(NAME ${name} COMMAND ${name} --gtest_brief=1 --gtest_filter=${BRAIDLIGHT_TEST_FILTER})
  endfunction()

  file(GLOB test_sources CONFIGURE_DEPENDS dsp/__tests__/*_test.cpp plugin/__tests__/*_test.cpp)
  add_test_executable(braidlight_tests ${test_sources})
  target_precompile_headers(braidlight_tests PRIVATE <gtest/gtest.h>)

  # This test counts locks through symbol interposition, which Apple's linker does not provide.
  if(NOT APPLE)
    add_test_executable(braidlight_realtime_tests plugin/__tests__/realtime/realtime_test.cpp)
  endif()
endif()

if(BRAIDLIGHT_BUILD_BRIDGE)
  add_subdirectory(bridge)
  # scripts/native/lint.sh cannot check these sources, since it has neither codegen's output nor folly.
  set_property(TARGET braidlight_bridge PROPERTY CXX_CLANG_TIDY
               clang-tidy-19 --quiet --extra-arg=-fno-caret-diagnostics)
endif()
