import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../configs/theme';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ITEM_HEIGHTS } from './itemLayouts';
import type { GroupName } from './presetListItems';

interface GroupHeaderProps {
  groupName: GroupName;
  presetCount: number;
  isExpanded: boolean;
  onToggle: (groupName: GroupName) => void;
}

export const GroupHeader = memo(function GroupHeader({
  groupName,
  presetCount,
  isExpanded,
  onToggle
}: GroupHeaderProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`presetList.groups.${groupName}`);
  return (
    <Touchable
      aria-label={t('presetList.groupLabel', { title, count: presetCount })}
      aria-expanded={isExpanded}
      onPress={() => onToggle(groupName)}
      style={styles.header}>
      <AppText
        variant='sectionTitle'
        color='secondaryText'
        style={layoutStyles.fill}>
        {title}
      </AppText>
      {presetCount > 0 && (
        <AppText variant='label' color='secondaryText'>
          {presetCount}
        </AppText>
      )}
      <Icon name={isExpanded ? 'chevronDown' : 'chevronRight'} size={16} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: ITEM_HEIGHTS.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.xs
  }
});
