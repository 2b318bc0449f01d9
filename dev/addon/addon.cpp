// Exposes PluginInstance to Node with the interface of PluginInstance.ts. It only converts values.

#include <napi.h>

#include <memory>
#include <string>

#include "js_readers.h"
#include "js_writers.h"
#include "plugin/instance_registry.h"

namespace braidlight {
namespace {

using Arguments = const Napi::CallbackInfo&;

/// Builds the JavaScript object of one instance. Its methods share ownership of the instance.
class InstanceObject {
 public:
  explicit InstanceObject(Napi::Env env) : object_(Napi::Object::New(env)) {
    InstanceRegistry::getShared().registerInstance(*owner_);
    object_.Set("destroy",
                Napi::Function::New(env, [owner = owner_](Arguments) { *owner = nullptr; }));
  }

  void addQuery(const char* name,
                const std::function<Napi::Value(PluginInstance&, Arguments)>& query) {
    object_.Set(name, Napi::Function::New(object_.Env(), [owner = owner_, query](Arguments args) {
                  return *owner ? query(**owner, args) : args.Env().Null();
                }));
  }

  void addCommand(const char* name, void (*command)(PluginInstance&, Arguments)) {
    addQuery(name, [command](PluginInstance& instance, Arguments args) {
      command(instance, args);
      return args.Env().Undefined();
    });
  }

  [[nodiscard]] Napi::Object getObject() const { return object_; }

 private:
  using Owner = std::shared_ptr<PluginInstance>;

  Napi::Object object_;
  /// `destroy` empties the inner pointer for every method at once.
  std::shared_ptr<Owner> owner_ = std::make_shared<Owner>(std::make_shared<PluginInstance>());
};

void addViewMethods(InstanceObject& object) {
  object.addQuery("getSnapshot", [](PluginInstance& instance, Arguments args) {
    return writeSnapshot(args.Env(), instance.getSnapshot());
  });
  object.addQuery("getLoadedPreset", [](PluginInstance& instance, Arguments args) {
    return writeLoadedPreset(args.Env(), instance.getLoadedPreset());
  });
  object.addCommand("setParameter", [](PluginInstance& instance, Arguments args) {
    instance.setParameter(readIndex(args[0]), readNumber(args[1]));
  });
  object.addCommand("beginGesture", [](PluginInstance& instance, Arguments args) {
    instance.beginGesture(readIndex(args[0]));
  });
  object.addCommand("endGesture", [](PluginInstance& instance, Arguments args) {
    instance.endGesture(readIndex(args[0]));
  });
  object.addCommand("loadPreset", [](PluginInstance& instance, Arguments args) {
    instance.loadPreset(readLoadedPreset(args[0]), readIndex(args[1]));
  });
  object.addCommand("setLoadedPreset", [](PluginInstance& instance, Arguments args) {
    instance.setLoadedPreset(args[0].IsNull() ? std::nullopt
                                              : std::optional(readLoadedPreset(args[0])));
  });
  object.addCommand("restoreValues", [](PluginInstance& instance, Arguments args) {
    instance.restoreValues(readPresetValues(args[0]));
  });
  object.addCommand("setVisualMode", [](PluginInstance& instance, Arguments args) {
    instance.setVisualMode(readIndex(args[0]));
  });
  object.addCommand("startMidiLearn", [](PluginInstance& instance, Arguments args) {
    instance.startMidiLearn(readIndex(args[0]));
  });
  object.addCommand("stopMidiLearn",
                    [](PluginInstance& instance, Arguments) { instance.stopMidiLearn(); });
  object.addCommand("setMidiMappings", [](PluginInstance&, Arguments args) {
    InstanceRegistry::getShared().setMidiMappings(readMidiMappings(args[0]));
  });
}

void addRenderMethods(InstanceObject& object) {
  object.addCommand("allocate", [](PluginInstance& instance, Arguments args) {
    if (!instance.allocate(readNumber(args[0]))) {
      throw Napi::RangeError::New(
          args.Env(), "sampleRate must be " + std::to_string(static_cast<int>(kMinSampleRate)) +
                          " to " + std::to_string(static_cast<int>(kMaxSampleRate)) + ", got " +
                          args[0].ToString().Utf8Value());
    }
  });
  object.addCommand("render", [](PluginInstance& instance, Arguments args) {
    instance.setTransport(readTransport(args[2]));
    instance.render(readRenderBuffers(args[0], args[1]));
  });
  object.addCommand("receiveMidiBytes", [](PluginInstance& instance, Arguments args) {
    const auto numbers = readNumbers<std::uint32_t>(args[0]);
    instance.receiveMidiBytes(std::vector<std::uint8_t>(numbers.begin(), numbers.end()));
  });
  object.addCommand("receiveMidiPackets", [](PluginInstance& instance, Arguments args) {
    instance.receiveMidiPackets(readNumbers<std::uint32_t>(args[0]));
  });
  object.addCommand("reset", [](PluginInstance& instance, Arguments) { instance.reset(); });
  object.addCommand("setBypassed", [](PluginInstance& instance, Arguments args) {
    instance.setBypassed(args[0].As<Napi::Boolean>());
  });
  object.addQuery("getTailSec", [](PluginInstance& instance, Arguments args) {
    return Napi::Number::New(args.Env(), instance.getTailSec());
  });
}

void addHostStateMethods(InstanceObject& object) {
  object.addCommand("setHostParameter", [](PluginInstance& instance, Arguments args) {
    instance.setHostParameter(readIndex(args[0]), readNumber(args[1]));
  });
  object.addCommand("loadFactoryPreset", [](PluginInstance& instance, Arguments args) {
    instance.loadFactoryPreset(readIndex(args[0]));
  });
  object.addQuery("getState", [](PluginInstance& instance, Arguments args) {
    return writeStoredRecord(args.Env(), instance.getState());
  });
  object.addQuery("restoreState", [](PluginInstance& instance, Arguments args) {
    return Napi::Boolean::New(args.Env(), instance.restoreState(readStoredRecord(args[0])));
  });
  object.addQuery("drainParameterEvents", [](PluginInstance& instance, Arguments args) {
    auto events = Napi::Array::New(args.Env());
    instance.publishParameterEvents([&](const ParameterEvent& event) {
      events.Set(events.Length(), writeParameterEvent(args.Env(), event));
    });
    return events;
  });
  object.addCommand("endAllGestures",
                    [](PluginInstance& instance, Arguments) { instance.endAllGestures(); });
}

Napi::Value createInstance(Arguments args) {
  InstanceObject object(args.Env());
  addViewMethods(object);
  addRenderMethods(object);
  addHostStateMethods(object);
  return object.getObject();
}

Napi::Object initializeAddon(Napi::Env env, Napi::Object exports) {
  exports.Set("createInstance", Napi::Function::New(env, createInstance));
  return exports;
}

}  // namespace

NODE_API_MODULE(braidlight, initializeAddon)

}  // namespace braidlight
