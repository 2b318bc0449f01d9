import type { MidiControl, MidiMapping, ParameterKey } from '@braidlight/logic';
import { assign, fromCallback, setup } from 'xstate';

const LEARN_TIMEOUT_SEC = 10;

/** The machine's side effects. */
interface MidiLearnEffects {
  /** Suspends the mappings and reports the first eligible control. Returns the function that disarms. */
  armLearn: (
    paramKey: ParameterKey,
    onControl: (control: MidiControl) => void
  ) => () => void;
  createMapping: (paramKey: ParameterKey, control: MidiControl) => MidiMapping;
  hasConflict: (mapping: MidiMapping) => boolean;
  confirmReassignment: (mapping: MidiMapping) => Promise<boolean>;
  /** Stores `mapping` in place of every mapping that conflicts with it. */
  saveMapping: (mapping: MidiMapping) => void;
}

interface MidiLearnContext {
  effects: MidiLearnEffects;
  /** The parameter of the latest Learn. */
  paramKey: ParameterKey | null;
  remainingSec: number;
}

type MidiLearnEvent =
  | { type: 'learn'; paramKey: ParameterKey }
  | { type: 'cancel' }
  /** A learned or an edited mapping. */
  | { type: 'submit'; mapping: MidiMapping }
  | { type: 'confirm'; mapping: MidiMapping }
  | { type: 'decline' };

interface MappingParams {
  mapping: MidiMapping;
}

function selectEvent({ event }: { event: MappingParams }): MappingParams {
  return event;
}

const saveMapping = { type: 'saveMapping', params: selectEvent } as const;
const requestReassignment = {
  type: 'requestReassignment',
  params: selectEvent
} as const;
const hasConflict = { type: 'hasConflict', params: selectEvent } as const;

/** Learns or edits one mapping, and asks before it takes a control from another parameter. */
export const midiLearnMachine = setup({
  types: {
    input: {} as MidiLearnEffects,
    context: {} as MidiLearnContext,
    events: {} as MidiLearnEvent
  },
  actors: {
    captureControl: fromCallback<MidiLearnEvent, MidiLearnContext>(
      ({ input: { effects, paramKey }, sendBack }) =>
        paramKey === null
          ? undefined
          : effects.armLearn(paramKey, (control) => {
              const mapping = effects.createMapping(paramKey, control);
              sendBack({ type: 'submit', mapping });
            })
    )
  },
  guards: {
    hasConflict: ({ context }, { mapping }: MappingParams) =>
      context.effects.hasConflict(mapping),
    isLastSecond: ({ context }) => context.remainingSec <= 1
  },
  actions: {
    saveMapping: ({ context }, { mapping }: MappingParams) =>
      context.effects.saveMapping(mapping),
    requestReassignment: ({ context, self }, { mapping }: MappingParams) => {
      void context.effects.confirmReassignment(mapping).then((isConfirmed) => {
        self.send(
          isConfirmed ? { type: 'confirm', mapping } : { type: 'decline' }
        );
      });
    },
    decrementCountdown: assign({
      remainingSec: ({ context }) => context.remainingSec - 1
    })
  }
}).createMachine({
  id: 'midiLearn',
  context: ({ input }) => ({ effects: input, paramKey: null, remainingSec: 0 }),
  initial: 'idle',
  on: {
    learn: {
      target: '.armed',
      actions: assign(({ event }) => ({
        paramKey: event.paramKey,
        remainingSec: LEARN_TIMEOUT_SEC
      }))
    },
    submit: [
      {
        guard: hasConflict,
        target: '.confirming',
        actions: requestReassignment
      },
      { target: '.idle', actions: saveMapping }
    ],
    confirm: { target: '.idle', actions: saveMapping },
    decline: '.idle'
  },
  states: {
    idle: {},
    armed: {
      invoke: { src: 'captureControl', input: ({ context }) => context },
      initial: 'listening',
      states: {
        listening: {
          after: {
            1000: [
              { guard: 'isLastSecond', target: '#midiLearn.timedOut' },
              {
                target: 'listening',
                reenter: true,
                actions: 'decrementCountdown'
              }
            ]
          },
          on: {
            submit: {
              guard: hasConflict,
              target: 'confirming',
              actions: requestReassignment
            },
            cancel: '#midiLearn.idle'
          }
        },
        // Learn stays armed, or a control that is still moving would change its previous parameter.
        confirming: { on: { cancel: '#midiLearn.confirming' } }
      }
    },
    confirming: {},
    timedOut: {}
  }
});
