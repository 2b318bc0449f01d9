import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../configs/icons';
import { MIN_ROW_HEIGHT, SPACING, type ColorName } from '../../configs/theme';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Separator } from '../Separator';
import { DialogFrame } from './DialogFrame';
import { DialogTitle } from './DialogTitle';

export interface MenuItem {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Marks the current choice with a check mark. */
  isSelected?: boolean;
  onSelect: () => void;
}

export interface MenuOptions {
  title: string;
  items: readonly MenuItem[];
}

interface MenuDialogProps extends MenuOptions {
  onClose: () => void;
}

function getItemColor({
  isDestructive,
  isSelected
}: MenuItem): ColorName | undefined {
  if (isDestructive) {
    return 'danger';
  }
  return isSelected ? 'accent' : undefined;
}

export function MenuDialog({
  title,
  items,
  onClose
}: MenuDialogProps): ReactElement {
  const { t } = useTranslation();
  const selectedIndex = items.findIndex(({ isSelected }) => isSelected);
  return (
    <DialogFrame
      centeredOffset={
        (selectedIndex + 0.5) * (MIN_ROW_HEIGHT + StyleSheet.hairlineWidth)
      }
      header={
        <View style={styles.header}>
          <DialogTitle title={title} maxLineCount={2} style={styles.title} />
          <IconButton icon='x' label={t('common.cancel')} onPress={onClose} />
        </View>
      }>
      {items.map((item) => (
        <Fragment key={item.label}>
          <Separator />
          <ListRow
            title={item.label}
            titleColor={getItemColor(item)}
            trailingIcon={item.isSelected ? 'check' : item.icon}
            aria-selected={item.isSelected}
            onPress={() => {
              onClose();
              item.onSelect();
            }}
          />
        </Fragment>
      ))}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg
  },
  title: { flex: 1, marginVertical: SPACING.sm }
});
