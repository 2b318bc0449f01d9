#include "plugin/parameter_store.h"

#include <gtest/gtest.h>

namespace braidlight {
namespace {

constexpr int kSize = getIndex(ParameterAddress::kSize);

struct ParameterStoreTest : testing::Test {
  ParameterStoreTest() { store.copyIfChanged(values, writeCount); }

  ParameterStore store;
  ParameterValues values{};
  std::uint64_t writeCount = 0;
};

TEST_F(ParameterStoreTest, CopiesTheDefaultsAtTheFirstRead) { EXPECT_EQ(values[kSize], 0.6F); }

TEST_F(ParameterStoreTest, ReportsNoChangeAfterAWriteOfTheSameValue) {
  store.setValue(kSize, 0.6, WriteOrigin::kHost);

  EXPECT_FALSE(store.copyIfChanged(values, writeCount));
}

TEST_F(ParameterStoreTest, KeepsThePreviousCopyWhileATransactionIsOpen) {
  const ParameterStore::Transaction transaction(store);
  store.setValue(kSize, 1.0, WriteOrigin::kPlugin);

  store.copyIfChanged(values, writeCount);

  EXPECT_EQ(values[kSize], 0.6F);
}

TEST_F(ParameterStoreTest, CopiesATransactionThatWasOpenAtThePreviousRead) {
  {
    const ParameterStore::Transaction transaction(store);
    store.setValue(kSize, 1.0, WriteOrigin::kPlugin);
    store.copyIfChanged(values, writeCount);
  }

  store.copyIfChanged(values, writeCount);

  EXPECT_EQ(values[kSize], 1.0F);
}

}  // namespace
}  // namespace braidlight
