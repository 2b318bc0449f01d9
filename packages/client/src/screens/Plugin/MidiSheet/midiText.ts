import type { MidiMapping } from '@braidlight/logic';
import type { TFunction } from 'i18next';

/** Such as "CC 21" or "Note 36". */
export function describeControl(
  t: TFunction,
  { cc, noteNumber }: Pick<MidiMapping, 'cc' | 'noteNumber'>
): string {
  return cc === undefined
    ? t('midiSheet.note', { number: noteNumber })
    : t('midiSheet.cc', { number: cc });
}
