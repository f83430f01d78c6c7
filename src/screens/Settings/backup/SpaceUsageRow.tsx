import { useFocusEffect } from '@react-navigation/native';
import sum from 'lodash/sum';
import { useCallback, useState, type ReactNode } from 'react';
import { Figure, splitQuantity } from '@/components/Figure';
import { ListRow } from '@/components/ListRow';
import { runAction } from '@/components/runAction';
import { formatByteSize } from '@/domain/numbers/formatByteSize';
import { useTranslation } from '@/hooks/useTranslation';
import { measureSpaceUsage, type SpaceUsage } from '@/store/backupActions';
import { getDatabase, useDatabaseStore } from '@/store/databaseStore';

const CATEGORIES = ['recordBytes', 'videoBytes', 'exportBytes'] as const;

/** Measures on focus, and after the changes that Settings itself can make: backup and sample. */
function useSpaceUsage(): SpaceUsage | undefined {
  const [usage, setUsage] = useState<SpaceUsage>();
  useFocusEffect(
    useCallback(() => {
      const updateUsage = (): void =>
        void runAction(async () => setUsage(await measureSpaceUsage(getDatabase())));
      updateUsage();
      return useDatabaseStore.subscribe(({ database }, { database: previous }) => {
        if (database.settings !== previous.settings || database.lines !== previous.lines)
          updateUsage();
      });
    }, []),
  );
  return usage;
}

export function SpaceUsageRow(): ReactNode {
  const { t, language } = useTranslation();
  const usage = useSpaceUsage();
  const parts = CATEGORIES.flatMap((category) =>
    usage?.[category]
      ? `${t(`backup.space.${category}`)}\u00A0${formatByteSize(usage[category], language)}`
      : [],
  );
  return (
    <ListRow
      icon="hard-drive"
      title={t('backup.space.title')}
      subtitle={parts.length > 1 ? parts.join('\n') : undefined}
      trailing={
        usage && <Figure {...splitQuantity(formatByteSize(sum(Object.values(usage)), language))} />
      }
    />
  );
}
