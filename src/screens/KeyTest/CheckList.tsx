import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import type { KeyCheck } from '@/domain/recorder/keyTest';
import { useTranslation } from '@/hooks/useTranslation';

const BADGE_PROPS = {
  pending: { color: 'textSecondary' },
  passed: { color: 'success', icon: 'check' },
  failed: { color: 'danger', icon: 'x' },
  unsupported: { color: 'textSecondary', icon: 'minus' },
} as const;

export function CheckList({ checks }: { checks: readonly KeyCheck[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel label={t('keyTest.checksLabel')} />
      <RowGroup>
        {checks.map(({ name, result }) => {
          const title = t(`keyTest.checks.${name}.name`);
          const resultText = t(`keyTest.results.${result}`);
          return (
            <ListRow
              key={name}
              title={title}
              accessibilityLabel={`${title}: ${resultText}`}
              trailing={<Badge label={resultText} {...BADGE_PROPS[result]} />}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
