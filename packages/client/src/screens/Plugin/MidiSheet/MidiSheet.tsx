import { PARAM_KEYS, PARAMETERS, PRESET_VALUE_COUNT } from '@braidlight/logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { Sheet, type SheetPlacement } from '../../../components/Sheet';
import { SPACING } from '../../../configs/theme';
import { LastControl } from './LastControl';
import { MappingRow } from './MappingRow';
import { useMappingEditor } from './useMappingEditor';

const ALL_KEYS = PARAMETERS.map(({ key }) => key);

const GROUPS = [
  { titleKey: null, paramKeys: PARAM_KEYS },
  {
    titleKey: 'midiSheet.performance',
    paramKeys: ALL_KEYS.slice(PRESET_VALUE_COUNT)
  },
  {
    titleKey: 'orbitsSheet.orbit1',
    paramKeys: ALL_KEYS.filter((key) => key.startsWith('orbit1'))
  },
  {
    titleKey: 'orbitsSheet.orbit2',
    paramKeys: ALL_KEYS.filter((key) => key.startsWith('orbit2'))
  }
] as const;

export function MidiSheet(placement: SheetPlacement): ReactElement {
  const { t } = useTranslation();
  const { mappings, learnStatus, actions } = useMappingEditor();
  const isBesideField = placement.frame.x > 0;

  return (
    <Sheet
      {...placement}
      isDimmed={!isBesideField}
      title={t('midiSheet.title')}
      headerContent={<LastControl />}>
      {mappings.length === 0 && (
        <Notice
          icon='piano'
          message={t('midiSheet.empty')}
          style={styles.notice}
        />
      )}
      {GROUPS.map(({ titleKey, paramKeys }) => (
        <View key={paramKeys[0]}>
          {titleKey && <SectionTitle>{t(titleKey)}</SectionTitle>}
          <Card>
            {paramKeys.map((paramKey) => (
              <MappingRow
                key={paramKey}
                paramKey={paramKey}
                mapping={mappings.find((entry) => entry.paramKey === paramKey)}
                learnStatus={
                  learnStatus.paramKey === paramKey ? learnStatus : null
                }
                actions={actions}
              />
            ))}
          </Card>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACING.md } });
