import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { Button } from '@/components/Button';
import { useTranslation } from '@/hooks/useTranslation';

/** Replaces the controls, and blocks the Back button and the back gesture while it is mounted. */
export function TouchLock({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => {
      navigation.setOptions({ gestureEnabled: true });
      subscription.remove();
    };
  }, [navigation]);

  return (
    <Button
      label={t('recorder.lock.unlock')}
      hint={t('recorder.lock.hint')}
      icon="lock"
      size="large"
      variant="outline"
      onLongPress={onUnlock}
    />
  );
}
