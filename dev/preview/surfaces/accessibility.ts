import { AccessibilityInfo } from 'react-native';

// react-native-web lacks this method, which moves VoiceOver's focus on the phone.
AccessibilityInfo.sendAccessibilityEvent = (): void => undefined;
