#include "plugin/parameter_store.h"

#include <gtest/gtest.h>

#include "plugin/__tests__/test_addresses.h"

namespace braidlight {
namespace {

struct ParameterStoreTest : testing::Test {
  ParameterStoreTest() { store.copyIfChanged(values, writeCount); }

  ParameterStore store;
  ParameterValues values{};
  std::uint64_t writeCount = 0;
};

TEST_F(ParameterStoreTest, CopiesTheDefaultsAtTheFirstRead) {
  EXPECT_EQ(values[kSizeAddress], 0.6F);
}

TEST_F(ParameterStoreTest, ReportsNoChangeAfterAWriteOfTheSameValue) {
  store.setValue(kSizeAddress, 0.6, WriteOrigin::kHost);

  EXPECT_FALSE(store.copyIfChanged(values, writeCount));
}

TEST_F(ParameterStoreTest, KeepsThePreviousCopyWhileATransactionIsOpen) {
  const ParameterStore::Transaction transaction(store);
  store.setValue(kSizeAddress, 1.0, WriteOrigin::kPlugin);

  store.copyIfChanged(values, writeCount);

  EXPECT_EQ(values[kSizeAddress], 0.6F);
}

TEST_F(ParameterStoreTest, CopiesATransactionThatWasOpenAtThePreviousRead) {
  {
    const ParameterStore::Transaction transaction(store);
    store.setValue(kSizeAddress, 1.0, WriteOrigin::kPlugin);
    store.copyIfChanged(values, writeCount);
  }

  store.copyIfChanged(values, writeCount);

  EXPECT_EQ(values[kSizeAddress], 1.0F);
}

}  // namespace
}  // namespace braidlight
