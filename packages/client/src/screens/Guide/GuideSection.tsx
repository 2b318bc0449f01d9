import type { ReactElement } from 'react';

import { Section } from '../../components/Section';
import { TextRow } from '../../components/TextRow';
import type { GuideSectionContent } from './guideTopics';

export function GuideSection({
  title,
  steps,
  entries
}: GuideSectionContent): ReactElement {
  return (
    <Section title={title}>
      {steps?.map((step, stepIndex) => (
        <TextRow key={step.title} stepNumber={stepIndex + 1} {...step} />
      ))}
      {entries?.map((entry) => (
        <TextRow key={entry.title} {...entry} />
      ))}
    </Section>
  );
}
