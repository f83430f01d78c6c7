import type { ReactNode } from 'react';
import type { Line } from '@/domain/line/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

type LineGateProps = { lineId: string; children: (line: Line) => ReactNode };

/** Renders a line's screen, or says that the line is gone. */
export function LineGate({ lineId, children }: LineGateProps): ReactNode {
  const { t } = useTranslation();
  const line = useDatabase((database): Line | undefined => database.lines[lineId]);
  if (line) return children(line);
  return (
    <Screen title={t('common.tabs.lines')}>
      <EmptyState
        icon="git-commit"
        title={t('lines.notFound.title')}
        message={t('lines.notFound.message')}
      />
    </Screen>
  );
}
