import {
  assignMidiMapping,
  createMidiMapping,
  findConflictingMappings,
  type MidiMapping,
  type ParameterKey
} from '@braidlight/logic';
import { useMachine } from '@xstate/react';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommonServices } from '../../../app/ServicesContext';
import { armMidiLearn } from '../../../audio/armMidiLearn';
import { useAudioUnitConnection } from '../../../audio/AudioUnitContext';
import { useIsViewVisible } from '../../../audio/useAudioUnitState';
import {
  useMidiMappings,
  type MappingsUpdate
} from '../../../audio/useMidiMappings';
import { useDialogs } from '../../../components/Dialog/DialogProvider';
import { midiLearnMachine } from '../../../state/midiLearnMachine';
import { describeControl } from './midiText';

export type MappingChanges = Partial<
  Pick<MidiMapping, 'min' | 'max' | 'channel' | 'controlMode'>
>;

export interface LearnStatus {
  paramKey: ParameterKey | null;
  isListening: boolean;
  hasTimedOut: boolean;
  remainingSec: number;
}

export interface MappingActions {
  startLearn: (paramKey: ParameterKey) => void;
  cancelLearn: () => void;
  editMapping: (paramKey: ParameterKey, changes: MappingChanges) => void;
  clearMapping: (paramKey: ParameterKey) => void;
}

interface MappingEditor {
  mappings: readonly MidiMapping[];
  /** Of the latest Learn. */
  learnStatus: LearnStatus;
  actions: MappingActions;
}

/** Connects the Learn machine to the instance, the stored mappings and the dialogs. */
export function useMappingEditor(): MappingEditor {
  const { t } = useTranslation();
  const { createUuid } = useCommonServices();
  const { store } = useAudioUnitConnection();
  const { requestConfirmation, showMessage } = useDialogs();
  const { mappings, reloadMappings, updateMappings } = useMidiMappings();
  const isVisible = useIsViewVisible();

  function findConflictNames(mapping: MidiMapping): string[] {
    return findConflictingMappings(reloadMappings(), mapping).map(
      ({ paramKey }) => t(`parameters.${paramKey}`)
    );
  }

  const applyUpdate = useCallback(
    (update: MappingsUpdate) => {
      try {
        updateMappings(update);
      } catch {
        showMessage({
          title: t('midiSheet.saveFailed'),
          message: t('common.writeFailedAdvice')
        });
      }
    },
    [showMessage, t, updateMappings]
  );

  // The machine keeps the first render's effects, so they read only values that never change.
  const [state, send] = useMachine(midiLearnMachine, {
    input: {
      armLearn: (paramKey, onControl) =>
        armMidiLearn(store, paramKey, onControl),
      createMapping: (paramKey, control) =>
        createMidiMapping(createUuid(), paramKey, control),
      hasConflict: (mapping) => findConflictNames(mapping).length > 0,
      confirmReassignment: (mapping) =>
        requestConfirmation({
          title: t('midiSheet.reassign.title', {
            control: describeControl(t, mapping)
          }),
          message: t('midiSheet.reassign.message', {
            currentNames: findConflictNames(mapping).join(', '),
            newName: t(`parameters.${mapping.paramKey}`)
          }),
          confirmLabel: t('midiSheet.reassign.confirm')
        }),
      saveMapping: (mapping) =>
        applyUpdate((storedMappings) =>
          assignMidiMapping(storedMappings, mapping)
        )
    }
  });

  useEffect(() => {
    if (!isVisible) {
      send({ type: 'cancel' });
    }
  }, [isVisible, send]);

  const actions = useMemo(
    (): MappingActions => ({
      startLearn: (paramKey) => send({ type: 'learn', paramKey }),
      cancelLearn: () => send({ type: 'cancel' }),
      editMapping: (key, changes) => {
        const mapping = reloadMappings().find(
          ({ paramKey }) => paramKey === key
        );
        if (mapping) {
          send({ type: 'submit', mapping: { ...mapping, ...changes } });
        }
      },
      clearMapping: (key) =>
        applyUpdate((storedMappings) =>
          storedMappings.filter(({ paramKey }) => paramKey !== key)
        )
    }),
    [applyUpdate, reloadMappings, send]
  );

  return {
    mappings,
    actions,
    learnStatus: {
      paramKey: state.context.paramKey,
      isListening: state.matches({ armed: 'listening' }),
      hasTimedOut: state.matches('timedOut'),
      remainingSec: state.context.remainingSec
    }
  };
}
