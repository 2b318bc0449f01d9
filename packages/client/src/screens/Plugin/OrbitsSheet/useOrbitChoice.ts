import {
  getOrbitParameterKey,
  PARAMETERS_BY_KEY,
  type OrbitField,
  type OrbitIndex
} from '@braidlight/logic';
import { useTranslation } from 'react-i18next';

import { useParameterValue } from '../../../audio/useAudioUnitState';
import { useEditParameters } from '../../../audio/useEditParameters';
import {
  createIndexedChoices,
  type ChoiceProps
} from '../../../components/SegmentedControl';
import { getChoiceLabels } from '../../../i18n/parameterText';

/** Binds a boolean or an enumeration of one Orbit to a control. */
export function useOrbitChoice(
  orbitIndex: OrbitIndex,
  field: OrbitField
): Omit<ChoiceProps<number>, 'label'> {
  const { t } = useTranslation();
  const editParameters = useEditParameters();
  const key = getOrbitParameterKey(orbitIndex, field);
  return {
    choices: createIndexedChoices(getChoiceLabels(t, PARAMETERS_BY_KEY[key])),
    selectedValue: useParameterValue(key),
    onSelect: (value) => editParameters({ [key]: value })
  };
}
