import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollPage } from '../../components/ScrollPage';
import type { GuideStackParamList } from '../../navigation/routes';
import { GuideSection } from './GuideSection';
import { getTopicSections } from './guideTopics';
import { OrbitModesDiagram } from './OrbitModesDiagram';
import { TouchFieldDiagram } from './TouchFieldDiagram';

export function GuideTopicScreen({
  route
}: NativeStackScreenProps<GuideStackParamList, 'GuideTopic'>): ReactElement {
  const { t } = useTranslation();
  const { topicId } = route.params;
  return (
    <ScrollPage introduction={t(`guide.topics.${topicId}.introduction`)}>
      {topicId === 'controls' && <TouchFieldDiagram />}
      {topicId === 'orbits' && <OrbitModesDiagram />}
      {getTopicSections(t, topicId).map((section) => (
        <GuideSection key={section.title} {...section} />
      ))}
    </ScrollPage>
  );
}
