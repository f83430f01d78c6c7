import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { IconButton } from './IconButton';

/** The `action` of a `ListRow` that has a menu. `name` names the row for screen readers. */
export function RowMenuButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      label={t('common.moreFor', { name })}
      icon="more-vertical"
      iconSize={18}
      color="textMuted"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The touch area overlaps the passive figure, which leaves the name more width.
  button: { marginLeft: -SPACE.md, paddingLeft: SPACE.sm },
});
