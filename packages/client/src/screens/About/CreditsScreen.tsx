import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import type { AboutStackParamList } from '../../navigation/routes';
import { getLicensedPackages, LICENSE_IDS, LICENSES } from './licenses';

export function CreditsScreen({
  navigation
}: NativeStackScreenProps<AboutStackParamList, 'Credits'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollPage introduction={t('credits.introduction')}>
      {LICENSE_IDS.map((licenseId) => {
        const { name, works } = LICENSES[licenseId];
        const packageCount = getLicensedPackages(licenseId).length;
        return (
          <Section key={licenseId} title={name}>
            {works.map((work) => (
              <ListRow
                key={work.name}
                title={work.name}
                description={work.copyright}
              />
            ))}
            <ListRow
              title={t('credits.readLicense')}
              description={
                packageCount > 0
                  ? t('credits.packages', { count: packageCount })
                  : undefined
              }
              aria-label={t('credits.readLicenseLabel', { name })}
              titleColor='accent'
              trailingIcon='chevronRight'
              onPress={() => navigation.navigate('License', { licenseId })}
            />
          </Section>
        );
      })}
    </ScrollPage>
  );
}
