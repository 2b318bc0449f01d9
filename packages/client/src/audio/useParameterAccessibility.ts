import type { ParameterDefinition } from '@braidlight/logic';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import { createAdjustableProps } from './adjustableProps';
import { useAudioUnitConnection } from './AudioUnitContext';
import { getBaseValue } from './AudioUnitStore';

/** Longer than the gaps within a drag, a MIDI sweep or an automation ramp. */
const DEBOUNCE_MS = 200;

/** The spoken value is React state, so it is debounced: a moving parameter causes no render. */
export function useParameterAccessibility(
  parameter: ParameterDefinition
): AccessibilityProps {
  const { t } = useTranslation();
  const { store, editor } = useAudioUnitConnection();
  const [spokenValue, setSpokenValue] = useState(() =>
    getBaseValue(store.getState(), parameter)
  );

  useEffect(() => {
    let latestValue = getBaseValue(store.getState(), parameter);
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    setSpokenValue(latestValue);
    const unsubscribe = store.subscribe(() => {
      const value = getBaseValue(store.getState(), parameter);
      if (value !== latestValue) {
        latestValue = value;
        clearTimeout(timeoutId);
        timeoutId = setTimeout(() => setSpokenValue(value), DEBOUNCE_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [parameter, store]);

  return createAdjustableProps(t, {
    label: t(`parameters.${parameter.key}`),
    parameter,
    value: spokenValue,
    onChange: (value) => {
      // VoiceOver reads the value straight after its action.
      setSpokenValue(value);
      editor.editParameters({ [parameter.key]: value });
    }
  });
}
