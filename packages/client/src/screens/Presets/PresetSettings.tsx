import type { ParamKey, Preset } from '@braidlight/logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { ColorName } from '../../configs/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { OrbitRow } from './OrbitRow';
import { ParameterMeterRow } from './ParameterMeterRow';

const PARAMETER_GROUPS = [
  {
    name: 'space',
    color: 'accent',
    keys: ['mix', 'size', 'decaySec', 'damping', 'predelayMs']
  },
  { name: 'grain', color: 'grain', keys: ['grainAmount', 'touchX', 'touchY'] },
  { name: 'ghost', color: 'ghost', keys: ['ghostAmount', 'ghostSemitones'] },
  { name: 'tone', color: 'accent', keys: ['lowCutHz', 'highCutHz'] }
] as const satisfies readonly {
  name: string;
  color: ColorName;
  keys: readonly ParamKey[];
}[];

export function PresetSettings({ preset }: { preset: Preset }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      {PARAMETER_GROUPS.map(({ name, color, keys }) => (
        <Section key={name} title={t(`presetDetails.groups.${name}`)}>
          {keys.map((key) => (
            <ParameterMeterRow
              key={key}
              parameterKey={key}
              value={preset.params[key]}
              color={colors[color]}
            />
          ))}
        </Section>
      ))}
      <Section title={t('presetDetails.groups.motion')}>
        {preset.orbits.map((orbit) => (
          <OrbitRow key={orbit.index} orbit={orbit} />
        ))}
        <ListRow
          title={t('presetDetails.visuals')}
          value={t(`visualModes.${preset.visualMode}`)}
        />
      </Section>
    </>
  );
}
