import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { TextRow } from '../../components/TextRow';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollPage introduction={t('privacy.introduction')}>
      <Section title={t('privacy.details')}>
        {t('privacy.entries', { returnObjects: true }).map((entry) => (
          <TextRow key={entry.title} {...entry} />
        ))}
      </Section>
    </ScrollPage>
  );
}
