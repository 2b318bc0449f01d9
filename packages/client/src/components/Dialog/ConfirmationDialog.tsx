import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../Button';
import { DialogFrame } from './DialogFrame';
import { DialogText, type DialogTextProps } from './DialogText';

export interface ConfirmationOptions extends DialogTextProps {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface ConfirmationDialogProps extends ConfirmationOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  confirmLabel,
  isDestructive = false,
  onClose,
  ...text
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogFrame
      buttons={
        <>
          <Button
            label={t('common.cancel')}
            onPress={() => onClose(false)}
            style={styles.button}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onClose(true)}
            style={styles.button}
          />
        </>
      }>
      <DialogText {...text} />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' }
});
