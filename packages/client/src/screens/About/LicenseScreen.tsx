import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ScrollPage } from '../../components/ScrollPage';
import { SPACING } from '../../configs/theme';
import type { AboutStackParamList } from '../../navigation/routes';
import { LICENSES } from './licenses';

export function LicenseScreen({
  route
}: NativeStackScreenProps<AboutStackParamList, 'License'>): ReactElement {
  const { name, paragraphs } = LICENSES[route.params.licenseId];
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
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ paragraph: { marginTop: SPACING.md } });
