import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';

export function PluginScreen(): ReactElement {
  const { t } = useTranslation();
  return <AppText variant='title'>{t('common.appName')}</AppText>;
}
