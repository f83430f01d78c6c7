import { useState, type ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { formatDurationWithUnit } from '@/domain/numbers/formatDuration';
import { UNITS } from '@/domain/numbers/units';
import { methodSchema } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import { updateSettings } from '@/store/settingsActions';

/** Each unit's option shows this duration as an example. */
const EXAMPLE_DURATION_MS = 6_000;

export function StudyDefaultsSection(): ReactNode {
  const { t, language } = useTranslation();
  const { defaultUnit, defaultMethod } = useDatabase((database) => database.settings);
  const [openSheet, setOpenSheet] = useState<'unit' | 'method'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <SectionLabel label={t('settings.newStudies')} />
      <RowGroup>
        <ListRow
          title={t('settings.defaultUnit')}
          subtitle={t(`common.units.${defaultUnit}`)}
          icon="clock"
          hasChevron
          onPress={() => setOpenSheet('unit')}
        />
        <ListRow
          title={t('settings.defaultMethod')}
          subtitle={t(`common.methods.${defaultMethod}`)}
          icon="bar-chart-2"
          hasChevron
          onPress={() => setOpenSheet('method')}
        />
      </RowGroup>
      {openSheet === 'unit' && (
        <OptionSheet
          title={t('settings.defaultUnit')}
          options={UNITS.map((unit) => ({
            value: unit,
            label: t(`common.units.${unit}`),
            description: formatDurationWithUnit(EXAMPLE_DURATION_MS, unit, language),
          }))}
          value={defaultUnit}
          onChange={(unit) => updateSettings({ defaultUnit: unit })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'method' && (
        <OptionSheet
          title={t('settings.defaultMethod')}
          options={methodSchema.options.map((method) => ({
            value: method,
            label: t(`common.methods.${method}`),
            description: t(`settings.methodDescriptions.${method}`),
          }))}
          value={defaultMethod}
          onChange={(method) => updateSettings({ defaultMethod: method })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
