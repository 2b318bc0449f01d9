# Compiles the TurboModule against codegen's output and React Native's own headers, which checks it
# against src/specs/NativeAudioUnit.ts without Xcode.
set(BRAIDLIGHT_FOLLY_PREFIX "" CACHE PATH "The installation prefix of folly and the Boost headers")

find_program(NODE_EXECUTABLE node REQUIRED)
find_path(FOLLY_INCLUDE_DIR folly/json.h HINTS ${BRAIDLIGHT_FOLLY_PREFIX}/include REQUIRED)

set(node_modules ${PROJECT_SOURCE_DIR}/../../../node_modules)
set(react_common ${node_modules}/react-native/ReactCommon)
set(codegen_dir ${CMAKE_CURRENT_BINARY_DIR}/codegen)

file(GLOB specs CONFIGURE_DEPENDS ${PROJECT_SOURCE_DIR}/../src/specs/*.ts)
add_custom_command(
  OUTPUT ${codegen_dir}/BraidlightSpecsJSI.h
  COMMAND ${NODE_EXECUTABLE}
          ${node_modules}/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js
          schema.json ${specs}
  COMMAND ${NODE_EXECUTABLE} ${node_modules}/react-native/scripts/generate-specs-cli.js
          --platform ios --libraryType modules --libraryName BraidlightSpecs
          --schemaPath schema.json --outputDir ${codegen_dir}
  DEPENDS ${specs}
  VERBATIM)

file(GLOB bridge_sources CONFIGURE_DEPENDS *.cpp)
add_library(braidlight_bridge STATIC ${bridge_sources} ${codegen_dir}/BraidlightSpecsJSI.h)
target_link_libraries(braidlight_bridge PUBLIC braidlight_engine)
target_include_directories(
  braidlight_bridge SYSTEM
  PRIVATE ${codegen_dir} ${react_common} ${react_common}/callinvoker ${react_common}/jsi
          ${react_common}/react/nativemodule/core ${FOLLY_INCLUDE_DIR})
# folly includes glog, whose headers need this definition from version 0.7.
target_compile_definitions(braidlight_bridge PRIVATE GLOG_USE_GLOG_EXPORT)

if(BRAIDLIGHT_BUILD_TESTS)
  find_library(FOLLY_LIBRARY folly HINTS ${BRAIDLIGHT_FOLLY_PREFIX}/lib REQUIRED)

  file(GLOB bridge_test_sources CONFIGURE_DEPENDS __tests__/*_test.cpp)
  add_executable(braidlight_bridge_tests ${bridge_test_sources})
  target_link_libraries(braidlight_bridge_tests PRIVATE braidlight_bridge ${FOLLY_LIBRARY}
                                                        GTest::gtest_main)
  # A prebuilt folly may need the newer libstdc++ in its own prefix.
  cmake_path(GET FOLLY_LIBRARY PARENT_PATH folly_library_dir)
  target_link_directories(braidlight_bridge_tests PRIVATE ${folly_library_dir})
  add_test(NAME braidlight_bridge_tests COMMAND braidlight_bridge_tests --gtest_brief=1)
endif()
