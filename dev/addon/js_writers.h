#pragma once

#include <napi.h>

#include <optional>

#include "plugin/plugin_instance.h"

// Conversions to the JavaScript values that PluginInstance.ts declares.

namespace braidlight {

Napi::Value writeSnapshot(Napi::Env env, const Snapshot& snapshot);

Napi::Value writeLoadedPreset(Napi::Env env, const std::optional<LoadedPreset>& preset);

Napi::Value writeStoredRecord(Napi::Env env, const StoredRecord& record);

Napi::Value writeParameterEvent(Napi::Env env, const ParameterEvent& event);

}  // namespace braidlight
