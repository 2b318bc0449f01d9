import {
  PARAMETERS_BY_KEY,
  type ParameterDefinition,
  type ParameterKey
} from '@braidlight/logic';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import type { AccessibilityProps } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAudioUnitConnection } from './AudioUnitContext';
import {
  useDragWorklets,
  type DragListeners,
  type DragWorklets
} from './useDragWorklets';
import { useEditParameters } from './useEditParameters';
import { useParameterAccessibility } from './useParameterAccessibility';

/** What a knob, a slider or one axis of the touch field needs to show and edit a value. */
export interface ValueControl extends DragWorklets {
  parameter: ParameterDefinition;
  /** From 0 to 1. */
  position: SharedValue<number>;
  accessibilityProps: AccessibilityProps;
}

export interface ParameterControl extends ValueControl {
  /** @worklet */
  resetToDefault: () => void;
}

/** `position` follows the host and MIDI, except during a drag. */
export function useParameterControl(key: ParameterKey): ParameterControl {
  const { editor, liveValues } = useAudioUnitConnection();
  const editParameters = useEditParameters();
  const parameter = PARAMETERS_BY_KEY[key];
  const position = liveValues.basePositions[key];
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      editor.endGesture(key);
    };
  }, [editor, key]);

  const dragListeners = useMemo(
    (): DragListeners => ({
      onBegin: () => {
        // A gesture that began after the unmount would never end.
        if (isMounted.current) {
          editor.beginGesture(key);
        }
      },
      onChange: (value) => editor.updateGesture(key, value),
      onEnd: (finalValue) => {
        // The host or MIDI may have written the parameter since the last change.
        editor.updateGesture(key, finalValue);
        editor.endGesture(key);
      }
    }),
    [editor, key]
  );

  const { defaultValue } = parameter;
  const resetToDefault = useCallback(() => {
    'worklet';
    scheduleOnRN(editParameters, { [key]: defaultValue });
  }, [defaultValue, editParameters, key]);

  return {
    ...useDragWorklets(parameter, position, dragListeners),
    parameter,
    position,
    resetToDefault,
    accessibilityProps: useParameterAccessibility(parameter)
  };
}
