#include <ReactCommon/CxxTurboModuleUtils.h>
#include <TilthSpecsJSI.h>
#include <jsi/hermes-interfaces.h>

#include <memory>
#include <string>
#include <utility>

namespace facebook::react {

/// Implements src/specs/NativeTimeZoneCache.ts. Hermes caches the UTC offset
/// until its host resets the cache, which React Native 0.86 never does.
class TimeZoneCacheModule : public NativeTimeZoneCacheCxxSpec<TimeZoneCacheModule> {
 public:
  explicit TimeZoneCacheModule(std::shared_ptr<CallInvoker> jsInvoker)
      : NativeTimeZoneCacheCxxSpec(std::move(jsInvoker)) {}

  void resetCache(jsi::Runtime& runtime) {
    if (auto* hermesRuntime = jsi::castInterface<facebook::hermes::IHermes>(&runtime)) {
      hermesRuntime->resetTimezoneCache();
    }
  }
};

/// Runs when the binary is loaded, on both platforms before JavaScript starts.
__attribute__((constructor)) static void registerTimeZoneCacheModule() {
  registerCxxModuleToGlobalModuleMap(
      std::string(TimeZoneCacheModule::kModuleName),
      [](std::shared_ptr<CallInvoker> jsInvoker) {
        return std::make_shared<TimeZoneCacheModule>(std::move(jsInvoker));
      });
}

} // namespace facebook::react
