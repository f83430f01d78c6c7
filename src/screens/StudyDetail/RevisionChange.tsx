import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { RevisionProps } from '@/components/study/revisionProps';
import { calculateChangeFromPrevious } from '@/domain/study/previousRevision';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useSummaryOptions } from '@/hooks/useSummaryOptions';
import { useTranslation } from '@/hooks/useTranslation';

const DIRECTIONS = {
  shorter: { icon: 'arrow-down-right', color: 'success' },
  longer: { icon: 'arrow-up-right', color: 'danger' },
} as const;

export function RevisionChange({ study, revision }: RevisionProps): ReactNode {
  const { t } = useTranslation();
  const { formatWithUnit } = useDurationFormatter(study.unit);
  const summaryOptions = useSummaryOptions(study);
  const change = calculateChangeFromPrevious(study, revision, summaryOptions);
  if (!change) return null;

  const duration = formatWithUnit(Math.abs(change.deltaMs));
  const parameters = { duration, number: change.previousNumber };
  if (duration === formatWithUnit(0)) {
    return (
      <AppText preset="caption" color="textMuted">
        {t('studyDetail.result.unchanged', parameters)}
      </AppText>
    );
  }
  const direction = change.deltaMs < 0 ? 'shorter' : 'longer';
  const { icon, color } = DIRECTIONS[direction];
  return (
    <AppText
      preset="caption"
      color={color}
      aria-label={t(`studyDetail.result.${direction}`, parameters)}
    >
      <Icon name={icon} size={13} color={color} /> {t('studyDetail.result.change', parameters)}
    </AppText>
  );
}
