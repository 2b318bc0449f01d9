import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutScreen } from '../screens/About/AboutScreen';
import { CreditsScreen } from '../screens/About/CreditsScreen';
import { LicenseScreen } from '../screens/About/LicenseScreen';
import { PrivacyScreen } from '../screens/About/PrivacyScreen';
import { GuideScreen } from '../screens/Guide/GuideScreen';
import { GuideTopicScreen } from '../screens/Guide/GuideTopicScreen';
import { PresetDetailsScreen } from '../screens/Presets/PresetDetailsScreen';
import { PresetsScreen } from '../screens/Presets/PresetsScreen';
import type {
  AboutStackParamList,
  GuideStackParamList,
  PresetsStackParamList
} from './routes';

const GuideStack = createNativeStackNavigator<GuideStackParamList>();
const PresetsStack = createNativeStackNavigator<PresetsStackParamList>();
const AboutStack = createNativeStackNavigator<AboutStackParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerTitleAlign: 'center'
};

export function GuideNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    <GuideStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <GuideStack.Screen
        name='Guide'
        component={GuideScreen}
        options={{ title: t('tabs.guide'), headerShown: false }}
      />
      <GuideStack.Screen
        name='GuideTopic'
        component={GuideTopicScreen}
        options={({ route }) => ({
          title: t(`guide.topics.${route.params.topicId}.title`)
        })}
      />
    </GuideStack.Navigator>
  );
}

export function PresetsNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    <PresetsStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <PresetsStack.Screen
        name='Presets'
        component={PresetsScreen}
        options={{ title: t('tabs.presets'), headerShown: false }}
      />
      <PresetsStack.Screen
        name='PresetDetails'
        component={PresetDetailsScreen}
        options={{ title: t('presetDetails.title') }}
      />
    </PresetsStack.Navigator>
  );
}

export function AboutNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    <AboutStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <AboutStack.Screen
        name='About'
        component={AboutScreen}
        options={{ title: t('tabs.about'), headerShown: false }}
      />
      <AboutStack.Screen
        name='Credits'
        component={CreditsScreen}
        options={{ title: t('credits.title') }}
      />
      <AboutStack.Screen
        name='License'
        component={LicenseScreen}
        options={{ title: t('credits.licenseTitle') }}
      />
      <AboutStack.Screen
        name='Privacy'
        component={PrivacyScreen}
        options={{ title: t('privacy.title') }}
      />
    </AboutStack.Navigator>
  );
}
