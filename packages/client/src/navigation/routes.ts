import type { NavigatorScreenParams } from '@react-navigation/native';

import type { LicenseId } from '../screens/About/licenses';
import type { GuideTopicId } from '../screens/Guide/guideTopics';

export type GuideStackParamList = {
  Guide: undefined;
  GuideTopic: { topicId: GuideTopicId };
};

export type PresetsStackParamList = {
  Presets: undefined;
  PresetDetails: { presetId: string };
};

export type AboutStackParamList = {
  About: undefined;
  Credits: undefined;
  License: { licenseId: LicenseId };
  Privacy: undefined;
};

export type TabParamList = {
  GuideTab: NavigatorScreenParams<GuideStackParamList>;
  PresetsTab: NavigatorScreenParams<PresetsStackParamList>;
  AboutTab: NavigatorScreenParams<AboutStackParamList>;
};
