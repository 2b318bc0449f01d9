// This test has its own executable, because it replaces the global allocation and mutex functions.

#include <dlfcn.h>
#include <gtest/gtest.h>
#include <pthread.h>

#include <cstdlib>
#include <new>

#include "plugin/__tests__/random_input.h"
#include "plugin/__tests__/test_audio.h"
#include "plugin/host_buffers.h"
#include "plugin/render_cycle.h"

namespace {

thread_local int heapCallCount = 0;
thread_local int lockCount = 0;

void freeMemory(void* memory) {
  ++heapCallCount;
  std::free(memory);
}

}  // namespace

void* operator new(std::size_t byteCount) {
  ++heapCallCount;
  return std::malloc(byteCount);
}
void* operator new[](std::size_t byteCount) { return operator new(byteCount); }
void operator delete(void* memory) noexcept { freeMemory(memory); }
void operator delete(void* memory, std::size_t) noexcept { freeMemory(memory); }
void operator delete[](void* memory) noexcept { freeMemory(memory); }
void operator delete[](void* memory, std::size_t) noexcept { freeMemory(memory); }

extern "C" int pthread_mutex_lock(pthread_mutex_t* mutex) {
  ++lockCount;
  void* originalFunction = dlsym(RTLD_NEXT, "pthread_mutex_lock");
  return reinterpret_cast<int (*)(pthread_mutex_t*)>(originalFunction)(mutex);
}

namespace braidlight {
namespace {

/// Returns how much `counter` grows inside render calls with random events, between random
/// commands.
int countDuringRender(const int& counter) {
  constexpr int kFrameCount = 200;
  PluginInstance instance;
  EXPECT_TRUE(instance.allocate(kTestSampleRate));
  HostBuffers hostBuffers({2, 2}, kFrameCount);
  TestAudio input = createNoise(kFrameCount);
  RandomInput random(1);

  int total = 0;
  for (int callIndex = 0; callIndex < 2000; ++callIndex) {
    random.sendCommand(instance);
    const int countBeforeRender = counter;
    const RenderBuffers buffers =
        hostBuffers.selectBuffers({input.left.data(), input.right.data()}, {}, kFrameCount);
    RenderCycle cycle(instance, buffers, 0.0, {});
    cycle.renderUntilEvent(random.generateIndex(kFrameCount));
    random.sendRenderEvent(instance);
    cycle.renderRemainingFrames();
    total += counter - countBeforeRender;
  }
  return total;
}

int countDuringGetState(const int& counter) {
  const PluginInstance instance;
  const int countBeforeCall = counter;
  const StoredRecord state = instance.getState();
  return counter - countBeforeCall;
}

TEST(Realtime, RenderNeitherAllocatesNorFrees) { EXPECT_EQ(countDuringRender(heapCallCount), 0); }

TEST(Realtime, RenderLocksNoMutex) { EXPECT_EQ(countDuringRender(lockCount), 0); }

TEST(Realtime, TheHeapCounterDetectsAnAllocationByTheEngine) {
  EXPECT_GT(countDuringGetState(heapCallCount), 0);
}

TEST(Realtime, TheLockCounterDetectsALockByTheEngine) {
  EXPECT_EQ(countDuringGetState(lockCount), 1);
}

}  // namespace
}  // namespace braidlight
