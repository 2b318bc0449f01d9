import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlRow } from '../../../components/ControlRow';
import { MenuRow } from '../../../components/MenuRow';
import {
  createIndexedChoices,
  SegmentedControl
} from '../../../components/SegmentedControl';
import { SliderRow } from '../../../components/SliderRow';
import { getChoiceLabels } from '../../../i18n/parameterText';
import { useLimitControl, type LimitOptions } from './useLimitControl';

/** One end of a mapping's range, with the control that suits the parameter's scale. */
export function LimitRow(options: LimitOptions): ReactElement {
  const { mapping, limit, onChange } = options;
  const { t } = useTranslation();
  const control = useLimitControl(options);
  const label = t(`midiSheet.${limit}.title`);
  const choiceProps = {
    label,
    choices: createIndexedChoices(getChoiceLabels(t, control.parameter)),
    selectedValue: mapping[limit],
    onSelect: onChange
  };

  switch (control.parameter.scale) {
    case 'boolean':
      return (
        <ControlRow label={label}>
          <SegmentedControl {...choiceProps} />
        </ControlRow>
      );
    case 'enumeration':
      return <MenuRow {...choiceProps} />;
    default:
      return (
        <SliderRow label={label} control={control} testID={`slider-${limit}`} />
      );
  }
}
