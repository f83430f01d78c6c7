import { memo, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { RecordedTime } from '@/components/RecordedTime';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { listRecordedTimes } from '@/domain/recorder/recordedTimes';
import type { Accuracy } from '@/domain/statistics/calculateAccuracy';
import type { Revision, Unit } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { describeAccuracy } from '@/locales/describeAccuracy';

const ROW_COUNT = 5;

type LastTimesProps = { revision: Revision; unit: Unit; accuracy: Accuracy | null };

export const LastTimes = memo(function LastTimes({
  revision,
  unit,
  accuracy,
}: LastTimesProps): ReactNode {
  const { t, language } = useTranslation();
  const rows = listRecordedTimes(revision, ROW_COUNT);
  return (
    <>
      <SectionLabel
        label={t('recorder.lastTimes')}
        trailing={accuracy && describeAccuracy(accuracy, language)}
      />
      {rows.length === 0 ? (
        <AppText preset="caption" color="textMuted">
          {t('recorder.noTimes')}
        </AppText>
      ) : (
        <RowGroup>
          {rows.map((row) => (
            <RecordedTime key={row.entry.id} row={row} unit={unit} />
          ))}
        </RowGroup>
      )}
    </>
  );
});
