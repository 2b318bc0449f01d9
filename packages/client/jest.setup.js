require('react-native-gesture-handler/jestSetup');
require('@shopify/react-native-skia/jestSetup');
require('react-native-reanimated').setUpTests();

// React's development build captures a stack for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
