import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { useButtonVariantStyles } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 100;

type RepeatButtonProps = {
  accessibilityLabel: string;
  text: string;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  /** Runs on a press, and repeatedly while the button is held until it returns false. */
  onTrigger: () => boolean | void;
};

export function RepeatButton({
  accessibilityLabel,
  text,
  leadingIcon,
  trailingIcon,
  onTrigger,
}: RepeatButtonProps): ReactNode {
  const variantStyles = useButtonVariantStyles();
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatTrigger = useEffectEvent(() => {
    if (onTrigger() === false) setIsRepeating(false);
  });
  useEffect(() => {
    if (!isRepeating) return undefined;
    const timer = setInterval(() => repeatTrigger(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating]);

  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onTrigger()}
      onLongPress={() => setIsRepeating(onTrigger() !== false)}
      onPressOut={() => setIsRepeating(false)}
      style={[styles.button, variantStyles.outline]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={18} />}
      <AppText preset="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.touchTarget,
    borderRadius: RADIUS.control,
  },
});
