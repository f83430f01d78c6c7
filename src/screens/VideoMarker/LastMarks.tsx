import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RecordedTime } from '@/components/RecordedTime';
import { RowGroup } from '@/components/RowGroup';
import { ScalePressable } from '@/components/ScalePressable';
import { listRecordedTimes } from '@/domain/recorder/recordedTimes';
import type { Revision, Unit } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { SIZE } from '@/theme/metrics';

const ROW_COUNT = 5;

type LastMarksProps = { revision: Revision; unit: Unit; onSelectMark: (markMs: number) => void };

/** The last times. Pressing one that was marked selects the mark that ends it. */
export const LastMarks = memo(function LastMarks({
  revision,
  unit,
  onSelectMark,
}: LastMarksProps): ReactNode {
  const { t } = useTranslation();
  const rows = listRecordedTimes(revision, ROW_COUNT);
  if (rows.length === 0) return null;
  return (
    <RowGroup>
      {rows.map((row) => {
        const { id, endMs } = row.entry;
        if (endMs === undefined) return <RecordedTime key={id} row={row} unit={unit} />;
        return (
          <ScalePressable
            key={id}
            accessibilityHint={t('video.selectMarkHint')}
            onPress={() => onSelectMark(endMs)}
            style={styles.row}
          >
            <RecordedTime row={row} unit={unit} />
          </ScalePressable>
        );
      })}
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
});
