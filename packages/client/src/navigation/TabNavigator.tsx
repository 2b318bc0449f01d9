import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions
} from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useNavigationContainerRef
} from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../components/Icon';
import type { IconName } from '../configs/icons';
import { TEXT_STYLES } from '../configs/theme';
import { useIncomingFileImport } from '../screens/Presets/useIncomingFileImport';
import { useTheme } from '../theme/ThemeProvider';
import type { TabParamList } from './routes';
import { AboutNavigator, GuideNavigator, PresetsNavigator } from './TabStacks';
import { useNavigationTheme } from './useNavigationTheme';

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: IconName
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => (
      <Icon name={icon} size={size} color={color} />
    )
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<TabParamList>();

  const showPresets = useCallback(
    () =>
      navigationRef.navigate('PresetsTab', { screen: 'Presets', pop: true }),
    [navigationRef]
  );
  useIncomingFileImport(showPresets);

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarIconSize: 22,
          tabBarLabelStyle: TEXT_STYLES.label,
          tabBarInactiveTintColor: colors.secondaryText
        }}>
        <Tabs.Screen
          name='GuideTab'
          component={GuideNavigator}
          options={createTabOptions(t('tabs.guide'), 'bookOpen')}
        />
        <Tabs.Screen
          name='PresetsTab'
          component={PresetsNavigator}
          options={createTabOptions(t('tabs.presets'), 'list')}
        />
        <Tabs.Screen
          name='AboutTab'
          component={AboutNavigator}
          options={createTabOptions(t('tabs.about'), 'info')}
        />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
