import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/SectionLabel';
import type { RevisionProps } from '@/components/study/revisionProps';
import type { RevisionAnalysis } from '@/domain/study/analyzeRevision';
import { useIsBeingRecorded } from '@/hooks/useIsBeingRecorded';
import { useTranslation } from '@/hooks/useTranslation';
import { AllowancesSheet } from './AllowancesSheet';
import { CalculationCard } from './CalculationCard';
import { ValueClassCard } from './ValueClassCard';

type StandardTimeOverviewProps = RevisionProps & { analysis: RevisionAnalysis };

export function StandardTimeOverview({
  study,
  revision,
  analysis: { realCycleMs, standardTime },
}: StandardTimeOverviewProps): ReactNode {
  const { t } = useTranslation();
  const isBeingRecorded = useIsBeingRecorded(study.id);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <CalculationCard
        revision={revision}
        realCycleMs={realCycleMs}
        standardTime={standardTime}
        unit={study.unit}
      >
        <Button
          variant="tonal"
          icon="sliders"
          label={t('statistics.standardTime.editAllowances')}
          isDisabled={isBeingRecorded}
          onPress={() => setIsEditing(true)}
        />
      </CalculationCard>
      {standardTime && standardTime.basicTimeMs > 0 && (
        <ValueClassCard standardTime={standardTime} unit={study.unit} />
      )}
      <SectionLabel
        label={t('statistics.standardTime.stepsTitle')}
        trailing={isBeingRecorded ? undefined : t('statistics.standardTime.stepsHint')}
      />
      {isEditing && (
        <AllowancesSheet study={study} revision={revision} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
