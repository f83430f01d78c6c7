import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { ExplanationSheet, type Topic } from './ExplanationSheet';

type ExplanationTriggerProps = Pick<PressableProps, 'hitSlop'> & {
  topics: readonly Topic[];
  label: string;
  children: ReactNode;
};

/** Makes `children` a button that opens the explanations of `topics`. */
export function ExplanationTrigger({
  topics,
  label,
  hitSlop,
  children,
}: ExplanationTriggerProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={t('statistics.explanations.title')}
        hitSlop={hitSlop}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.trigger, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
      {isOpen && <ExplanationSheet topics={topics} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ trigger: { maxWidth: '100%' }, pressed: { opacity: 0.6 } });
