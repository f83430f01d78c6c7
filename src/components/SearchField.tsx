import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type SearchFieldProps = {
  /** Also the placeholder. */
  label: string;
  autoFocus?: boolean;
  onChangeQuery: (query: string) => void;
};

/** Holds its own text, so that typing never waits for the filtered list. */
export function SearchField({ label, autoFocus, onChangeQuery }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');

  function changeQuery(text: string): void {
    setQuery(text);
    onChangeQuery(text);
  }

  return (
    <View style={styles.frame}>
      <Icon name="search" size={18} color="textMuted" />
      <AppTextInput
        label={label}
        placeholder={label}
        value={query}
        onChangeText={changeQuery}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
      />
      {query !== '' && (
        <IconButton
          label={t('common.clearSearch')}
          icon="x-circle"
          iconSize={18}
          color="textMuted"
          onPress={() => changeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
}));
