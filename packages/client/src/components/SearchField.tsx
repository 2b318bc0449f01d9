import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { MIN_TOUCH_TARGET, RADII, SPACING } from '../configs/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function SearchField({
  ref,
  value,
  onChangeText,
  onFocusChange
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.card, borderColor: colors.border }
      ]}>
      <Icon name='search' size={18} />
      <AppTextInput
        ref={ref}
        role='searchbox'
        aria-label={t('search.label')}
        placeholder={t('search.label')}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
        value={value}
        onChangeText={onChangeText}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon='circleX'
          size={18}
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.sm
  }
});
