import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { HeroPage } from '../../navigation/HeroPage';
import type { GuideStackParamList } from '../../navigation/routes';
import { GuideSection } from './GuideSection';
import { GUIDE_TOPICS } from './guideTopics';

export function GuideScreen({
  navigation
}: NativeStackScreenProps<GuideStackParamList, 'Guide'>): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroPage subtitle={t('guide.tagline')}>
      <GuideSection {...t('guide.gettingStarted', { returnObjects: true })} />
      <Section title={t('guide.learnMore')}>
        {GUIDE_TOPICS.map(({ id, icon }) => (
          <ListRow
            key={id}
            title={t(`guide.topics.${id}.title`)}
            description={t(`guide.topics.${id}.summary`)}
            leading={<IconBadge name={icon} />}
            trailingIcon='chevronRight'
            onPress={() => navigation.navigate('GuideTopic', { topicId: id })}
          />
        ))}
      </Section>
    </HeroPage>
  );
}
