import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSettings } from '../data/SettingsProvider';

/** True if the system or the app's own setting asks for reduced motion. */
export function useIsMotionReduced(): boolean {
  const { settings } = useSettings();
  const [isSystemReduced, setIsSystemReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsSystemReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsSystemReduced
    );
    return () => subscription.remove();
  }, []);

  return isSystemReduced || settings.reduceMotion;
}
