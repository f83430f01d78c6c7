import type { ReactNode } from 'react';
import { Duration } from '@/components/Duration';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { Line } from '@/domain/line/schema';
import { resolveStudyTime } from '@/domain/line/stationTime';
import type { Study } from '@/domain/study/schema';
import { useLineFormat } from '@/hooks/useLineFormat';
import { joinFacts } from '@/locales/formatText';
import { useDatabase } from '@/store/databaseStore';

type StudyTimeRowProps = {
  study: Study;
  timeBasis: Line['timeBasis'];
  isSelected?: boolean;
  hasChevron?: boolean;
  onPress: () => void;
};

/** A study with the cycle time that a station would take from it. */
export function StudyTimeRow({
  study,
  timeBasis,
  isSelected,
  hasChevron,
  onPress,
}: StudyTimeRowProps): ReactNode {
  const { t, unit } = useLineFormat();
  const settings = useDatabase((database) => database.settings);
  const { time, problem } = resolveStudyTime(study.id, study, timeBasis, settings);
  const subtitle = time?.source
    ? joinFacts([
        t(`common.modes.${study.mode}`),
        t('lines.facts.revision', { number: time.source.revision.number }),
      ])
    : t(`lines.picker.${problem === 'cycleOutOfRange' ? problem : 'noCompleteCycle'}`);
  return (
    <ListRow
      title={study.name}
      subtitle={subtitle}
      leading={isSelected && <Icon name="check-circle" />}
      trailing={<Duration durationMs={time?.cycleMs ?? null} unit={unit} />}
      hasChevron={hasChevron}
      onPress={onPress}
    />
  );
}
