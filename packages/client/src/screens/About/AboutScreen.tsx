import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useContainerServices } from '../../app/ServicesContext';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { HALL_URLS, SUPPORT_URLS } from '../../configs/links';
import { SPACING } from '../../configs/theme';
import { HeroPage } from '../../navigation/HeroPage';
import type { AboutStackParamList } from '../../navigation/routes';
import { LinkRow } from './LinkRow';
import { ReduceMotionRow } from './ReduceMotionRow';

export function AboutScreen({
  navigation
}: NativeStackScreenProps<AboutStackParamList, 'About'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useContainerServices();
  return (
    <HeroPage subtitle={t('about.version', appVersion)}>
      <Notice message={t('about.banner')} style={styles.banner} />
      <Section title={t('about.support')}>
        <LinkRow
          title={t('about.help')}
          icon='lifeBuoy'
          url={SUPPORT_URLS.help}
        />
        <LinkRow
          title={t('about.problemReport')}
          icon='bug'
          url={SUPPORT_URLS.problemReport}
        />
      </Section>
      <Section title={t('about.accessibility')}>
        <ReduceMotionRow />
      </Section>
      <Section title={t('about.legal')}>
        <ListRow
          title={t('privacy.title')}
          value={t('privacy.summary')}
          leading={<IconBadge name='shieldCheck' />}
          trailingIcon='chevronRight'
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          title={t('credits.title')}
          leading={<IconBadge name='scrollText' />}
          trailingIcon='chevronRight'
          onPress={() => navigation.navigate('Credits')}
        />
      </Section>
      <Section title={t('about.hall')}>
        <AppText selectable variant='paragraph' style={styles.attribution}>
          {t('about.hallAttribution', HALL_URLS)}
        </AppText>
        <LinkRow title={t('about.hallSource')} url={HALL_URLS.sourceUrl} />
        <LinkRow title={t('about.hallLicense')} url={HALL_URLS.licenseUrl} />
      </Section>
    </HeroPage>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.lg },
  attribution: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }
});
