import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ControlRow } from './ControlRow';
import { Slider, type SliderProps } from './Slider';
import { ValueReadout } from './ValueReadout';

interface SliderRowProps extends SliderProps {
  label: string;
}

export function SliderRow({
  label,
  ...sliderProps
}: SliderRowProps): ReactElement {
  const { parameter, position } = sliderProps.control;
  return (
    <ControlRow label={label}>
      <Slider {...sliderProps} />
      <ValueReadout
        parameter={parameter}
        position={position}
        color='secondaryText'
        style={styles.readout}
      />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  readout: { width: 64, textAlign: 'right' }
});
