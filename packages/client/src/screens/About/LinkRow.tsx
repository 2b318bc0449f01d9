import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContainerServices } from '../../app/ServicesContext';
import { useDialogs } from '../../components/Dialog/DialogProvider';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import type { IconName } from '../../configs/icons';

interface LinkRowProps {
  title: string;
  url: string;
  icon?: IconName;
}

/** Opens `url` in the browser, or says why it cannot. */
export function LinkRow({ title, url, icon }: LinkRowProps): ReactElement {
  const { t } = useTranslation();
  const { isOnline, openUrl } = useContainerServices();
  const { showMessage } = useDialogs();

  async function openLink(): Promise<void> {
    try {
      if (await isOnline()) {
        await openUrl(url);
      } else {
        showMessage({
          title: t('links.offline'),
          message: t('links.offlineAdvice')
        });
      }
    } catch {
      showMessage({
        title: t('links.failed'),
        message: t('links.failedAdvice', { url })
      });
    }
  }

  return (
    <ListRow
      role='link'
      title={title}
      leading={icon && <IconBadge name={icon} />}
      trailingIcon='arrowUpRight'
      onPress={() => void openLink()}
    />
  );
}
