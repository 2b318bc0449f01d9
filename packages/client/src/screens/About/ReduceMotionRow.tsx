import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/Dialog/DialogProvider';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettings } from '../../data/SettingsProvider';

export function ReduceMotionRow(): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const { showMessage } = useDialogs();

  function setReduceMotion(reduceMotion: boolean): void {
    if (!updateSettings({ reduceMotion })) {
      // The plugin view reads the stored value, so the switch must not show another.
      updateSettings({ reduceMotion: !reduceMotion });
      showMessage({
        title: t('about.settingFailed'),
        message: t('common.writeFailedAdvice')
      });
    }
  }

  return (
    <SwitchRow
      title={t('about.reduceMotion')}
      description={t('about.reduceMotionDescription')}
      value={settings.reduceMotion}
      onValueChange={setReduceMotion}
    />
  );
}
