import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Sheet } from '@/components/Sheet';
import { formatTrimmedNumber } from '@/domain/numbers/formatNumber';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';

export const ALL_TOPICS = ['mean', 'median', 'iqr', 'spread', 'accuracy'] as const;

export type Topic = (typeof ALL_TOPICS)[number];

type ExplanationSheetProps = { topics: readonly Topic[]; onClose: () => void };

export function ExplanationSheet({ topics, onClose }: ExplanationSheetProps): ReactNode {
  const { t, language } = useTranslation();
  const settings = useDatabase((database) => database.settings);
  const parameters = {
    iqrFactor: formatTrimmedNumber(settings.iqrFactor, 2, language),
    targetPercent: formatTrimmedNumber(settings.accuracyTargetPercent, 2, language),
  };
  return (
    <Sheet title={t('statistics.explanations.title')} onClose={onClose}>
      {topics.map((topic) => (
        <View key={topic}>
          <AppText role="heading" preset="bodyStrong">
            {t(`statistics.explanations.${topic}.title`)}
          </AppText>
          <AppText color="textSecondary">
            {t(`statistics.explanations.${topic}.text`, parameters)}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}
