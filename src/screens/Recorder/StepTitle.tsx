import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { getFilledColor } from '@/components/PhaseCard';
import type { RecordingView } from '@/hooks/useRecordingView';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { TEXT_STYLES } from '@/theme/textStyles';
import { fitStepName, getStepNameHeight } from './fitStepName';

const COMPACT_SIZE_RATIO = 0.76;

type StepTitleProps = { view: RecordingView; isSingleLine: boolean };

/** The current step's name, or the word for an interruption, as large as fits. */
export function StepTitle({ view: { recording, steps }, isSingleLine }: StepTitleProps): ReactNode {
  const { t } = useTranslation();
  const { cardContentWidth, isCompact } = useScreenLayout();
  const { progress } = recording;
  const interruptionTitle = t('recorder.interruption');
  const title =
    progress.phase === 'interrupted' ? interruptionTitle : steps[progress.currentStepIndex].name;

  const maxFontSize = Math.round(
    TEXT_STYLES.display.fontSize * (isCompact ? COMPACT_SIZE_RATIO : 1),
  );
  const titles = [interruptionTitle, ...steps.map(({ name }) => name)];
  const { fontSize, lineHeight } = isSingleLine
    ? TEXT_STYLES.featured
    : fitStepName(title, cardContentWidth, maxFontSize);
  const height = isSingleLine
    ? lineHeight
    : getStepNameHeight(titles, cardContentWidth, maxFontSize);
  return (
    <View style={[styles.box, { height }]}>
      <AppText
        role="heading"
        aria-live="polite"
        preset="display"
        color={getFilledColor(progress)}
        numberOfLines={isSingleLine ? 1 : 2}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={{ fontSize, lineHeight }}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ box: { justifyContent: 'center' } });
