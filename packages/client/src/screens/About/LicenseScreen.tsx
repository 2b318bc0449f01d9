import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { SPACING } from '../../configs/theme';
import type { AboutStackParamList } from '../../navigation/routes';
import { getLicensedPackages, LICENSES } from './licenses';

export function LicenseScreen({
  route
}: NativeStackScreenProps<AboutStackParamList, 'License'>): ReactElement {
  const { t } = useTranslation();
  const { licenseId } = route.params;
  const { name, paragraphs } = LICENSES[licenseId];
  const packages = getLicensedPackages(licenseId);
  return (
    <ScrollPage>
      <AppText role='heading' variant='title'>
        {name}
      </AppText>
      {paragraphs.map((paragraph) => (
        <AppText
          key={paragraph}
          selectable
          variant='paragraph'
          style={styles.paragraph}>
          {paragraph}
        </AppText>
      ))}
      {packages.length > 0 && (
        <Section title={t('credits.packagesTitle')}>
          {packages.map((work) => (
            <ListRow
              key={work.name + work.copyright}
              title={work.name}
              description={work.copyright || undefined}
            />
          ))}
        </Section>
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ paragraph: { marginTop: SPACING.md } });
