import { formatParameterValue, PARAMETERS } from '@braidlight/logic';
import type { TFunction } from 'i18next';

import type { TextEntry } from '../../components/TextRow';
import type { IconName } from '../../configs/icons';

export const GUIDE_TOPICS = [
  { id: 'hosts', icon: 'plug' },
  { id: 'controls', icon: 'slidersHorizontal' },
  { id: 'orbits', icon: 'orbit' },
  { id: 'midi', icon: 'piano' },
  { id: 'presets', icon: 'save' },
  { id: 'send', icon: 'split' },
  { id: 'troubleshooting', icon: 'lifeBuoy' }
] as const satisfies readonly { id: string; icon: IconName }[];

export type GuideTopicId = (typeof GUIDE_TOPICS)[number]['id'];

export interface GuideSectionContent {
  title: string;
  /** Numbered. */
  steps?: readonly TextEntry[];
  entries?: readonly TextEntry[];
}

/** The topics interpolate these, so that the Guide cannot disagree with the parameter table. */
const PARAMETER_RANGES = Object.fromEntries(
  PARAMETERS.map((parameter) => [
    parameter.key,
    {
      min: formatParameterValue(parameter, parameter.min),
      max: formatParameterValue(parameter, parameter.max)
    }
  ])
);

export function getTopicSections(
  t: TFunction,
  topicId: GuideTopicId
): readonly GuideSectionContent[] {
  return t(`guide.topics.${topicId}.sections`, {
    returnObjects: true,
    replace: PARAMETER_RANGES
  });
}
