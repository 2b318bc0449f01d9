import { findNameError, MAX_NAME_LENGTH } from '@braidlight/logic';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, RADII, SPACING } from '../../configs/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { Button } from '../Button';
import { useAnnouncement } from '../useAnnouncement';
import { DialogFrame } from './DialogFrame';

export interface NamePromptOptions {
  title: string;
  initialName: string;
  /** Receives a valid, trimmed name. A rejection keeps the prompt open with an error. */
  onSubmit: (name: string) => Promise<unknown>;
}

interface NamePromptDialogProps extends NamePromptOptions {
  onClose: () => void;
}

/** The buttons are above the field, where the keyboard cannot cover them. */
export function NamePromptDialog({
  title,
  initialName,
  onSubmit,
  onClose
}: NamePromptDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  useAnnouncement(errorMessage);

  async function submitName(): Promise<void> {
    const nameError = findNameError(name);
    if (nameError) {
      setErrorMessage(
        t(`namePrompt.${nameError}`, { maxLength: MAX_NAME_LENGTH })
      );
      return;
    }
    setIsSaving(true);
    try {
      await onSubmit(name.trim());
      onClose();
    } catch {
      setErrorMessage(t('namePrompt.saveFailed'));
      setIsSaving(false);
    }
  }

  return (
    <DialogFrame>
      <View style={styles.form}>
        <View style={styles.header}>
          <AppText role='heading' variant='dialogTitle' style={styles.title}>
            {title}
          </AppText>
          <View style={styles.buttons}>
            <Button
              isCompact
              label={t('common.cancel')}
              disabled={isSaving}
              onPress={onClose}
            />
            <Button
              isCompact
              variant='primary'
              label={t('common.save')}
              disabled={isSaving}
              onPress={() => void submitName()}
            />
          </View>
        </View>
        <AppTextInput
          aria-label={t('namePrompt.label')}
          placeholder={t('namePrompt.label')}
          autoFocus
          selectTextOnFocus
          autoCapitalize='words'
          autoCorrect={false}
          enterKeyHint='done'
          submitBehavior='submit'
          value={name}
          onChangeText={(text) => {
            setName(text);
            setErrorMessage(null);
          }}
          onSubmitEditing={isSaving ? undefined : () => void submitName()}
          style={[
            styles.input,
            {
              backgroundColor: colors.background,
              borderColor: errorMessage === null ? colors.accent : colors.danger
            }
          ]}
        />
        {errorMessage !== null && (
          <AppText role='alert' variant='detail' color='danger'>
            {errorMessage}
          </AppText>
        )}
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.xs, padding: SPACING.md, paddingTop: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm
  },
  title: { flexGrow: 1, flexShrink: 1, marginLeft: SPACING.xs },
  buttons: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm
  },
  input: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1
  }
});
