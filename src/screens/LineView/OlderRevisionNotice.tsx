import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import type { ResolvedStation } from '@/domain/line/resolveLine';
import { useTranslation } from '@/hooks/useTranslation';
import { shortenName } from '@/locales/formatText';

/** Names the stations whose time does not come from their study's current revision. */
export function OlderRevisionNotice({ stations }: { stations: ResolvedStation[] }): ReactNode {
  const { t } = useTranslation();
  const entries = stations.flatMap(({ station, source }) =>
    source?.isCurrentRevision === false
      ? { name: shortenName(station.name), number: source.revision.number }
      : [],
  );
  if (entries.length === 0) return null;
  const names = entries
    .map(({ name, number }) => `${name} (${t('lines.facts.revision', { number })})`)
    .join(', ');
  return (
    <Notice
      message={t('lines.view.olderRevision', { ...entries[0], count: entries.length, names })}
    />
  );
}
