import type { ReactElement } from 'react';
import { StyleSheet, View, type Insets } from 'react-native';

import { SPACING } from '../../configs/theme';
import { Backdrop } from '../Backdrop';
import {
  ConfirmationDialog,
  type ConfirmationOptions
} from './ConfirmationDialog';
import { MenuDialog, type MenuOptions } from './MenuDialog';
import { MessageDialog, type MessageOptions } from './MessageDialog';
import { NamePromptDialog, type NamePromptOptions } from './NamePromptDialog';

export type DialogRequest =
  | { kind: 'confirmation'; options: ConfirmationOptions }
  | { kind: 'menu'; options: MenuOptions }
  | { kind: 'message'; options: MessageOptions }
  | { kind: 'namePrompt'; options: NamePromptOptions };

interface DialogOverlayProps {
  request: DialogRequest;
  insets?: Insets;
  maxWidth: number;
  onClose: (isConfirmed: boolean) => void;
}

/** Dims the root view and positions one dialog in it. */
export function DialogOverlay({
  request,
  insets,
  maxWidth,
  onClose
}: DialogOverlayProps): ReactElement {
  const isNamePrompt = request.kind === 'namePrompt';

  function dismissDialog(): void {
    onClose(false);
  }

  function renderDialog(): ReactElement {
    switch (request.kind) {
      case 'confirmation':
        return <ConfirmationDialog {...request.options} onClose={onClose} />;
      case 'menu':
        return <MenuDialog {...request.options} onClose={dismissDialog} />;
      case 'message':
        return <MessageDialog {...request.options} onClose={dismissDialog} />;
      case 'namePrompt':
        return (
          <NamePromptDialog {...request.options} onClose={dismissDialog} />
        );
    }
  }

  return (
    <View
      role='dialog'
      aria-modal
      onAccessibilityEscape={dismissDialog}
      style={StyleSheet.absoluteFill}>
      {/* A tap outside the name prompt must not discard the typed text. */}
      <Backdrop
        testID='dialog-backdrop'
        onPress={isNamePrompt ? undefined : dismissDialog}
      />
      <View style={[styles.safeArea, insets, !isNamePrompt && styles.centered]}>
        <View style={[styles.dialog, { maxWidth }]}>{renderDialog()}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  safeArea: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    pointerEvents: 'box-none'
  },
  dialog: { flexShrink: 1, width: '100%' },
  centered: { justifyContent: 'center' }
});
