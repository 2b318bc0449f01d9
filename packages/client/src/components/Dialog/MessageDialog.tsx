import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../Button';
import { DialogFrame } from './DialogFrame';
import { DialogText, type DialogTextProps } from './DialogText';

export type MessageOptions = DialogTextProps;

interface MessageDialogProps extends MessageOptions {
  onClose: () => void;
}

export function MessageDialog({
  onClose,
  ...text
}: MessageDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogFrame
      buttons={
        <Button
          variant='primary'
          label={t('common.ok')}
          onPress={onClose}
          style={styles.button}
        />
      }>
      <DialogText {...text} />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
