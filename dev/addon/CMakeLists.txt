# The Node-API addon over the engine. buildAddon.ts runs this project.
cmake_minimum_required(VERSION 3.20)
project(braidlight_addon LANGUAGES CXX)

set(NODE_API_INCLUDE_DIRS "" CACHE STRING "The headers of node-api-headers and node-addon-api")
set(CMAKE_UNITY_BUILD ON)

add_subdirectory(../../packages/client/cpp engine EXCLUDE_FROM_ALL)

add_library(braidlight_addon MODULE addon.cpp js_readers.cpp js_writers.cpp)
target_link_libraries(braidlight_addon PRIVATE braidlight_engine)
target_include_directories(braidlight_addon SYSTEM PRIVATE ${NODE_API_INCLUDE_DIRS})
target_compile_definitions(braidlight_addon PRIVATE NAPI_VERSION=8 NAPI_CPP_EXCEPTIONS)
target_compile_options(braidlight_addon PRIVATE -Wall -Wextra)
set_target_properties(braidlight_addon PROPERTIES
  OUTPUT_NAME braidlight PREFIX "" SUFFIX .node CXX_VISIBILITY_PRESET hidden)

# The Node executable provides the Node-API symbols when it loads the addon.
if(APPLE)
  target_link_options(braidlight_addon PRIVATE -undefined dynamic_lookup)
endif()
