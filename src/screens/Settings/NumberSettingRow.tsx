import { useState, type ReactNode } from 'react';
import { Figure } from '@/components/Figure';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { PromptSheet } from '@/components/PromptSheet';
import { formatTrimmedNumber } from '@/domain/numbers/formatNumber';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/hooks/useTranslation';
import { useDatabase } from '@/store/databaseStore';
import { updateSettings } from '@/store/settingsActions';

const MAX_DECIMAL_COUNT = 4;

type NumberSettingRowProps = {
  settingName: 'iqrFactor' | 'accuracyTargetPercent';
  range: { min: number; max: number };
  icon: IconName;
  title: string;
  summary: string;
  hint: string;
  unit?: string;
};

export function NumberSettingRow({
  settingName,
  range,
  icon,
  title,
  summary,
  hint,
  unit,
}: NumberSettingRowProps): ReactNode {
  const { language } = useTranslation();
  const schemas = useFieldSchemas();
  const value = useDatabase((database) => database.settings[settingName]);
  const [isEditing, setIsEditing] = useState(false);
  const valueText = formatTrimmedNumber(value, MAX_DECIMAL_COUNT, language);
  return (
    <>
      <ListRow
        title={title}
        subtitle={summary}
        icon={icon}
        trailing={<Figure value={valueText} unit={unit} />}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <PromptSheet
          title={title}
          label={title}
          isLabelHidden
          hint={hint}
          keypad="decimal"
          suffix={unit}
          initialText={valueText}
          schema={schemas.number(range)}
          onSubmit={(newValue) => updateSettings({ [settingName]: newValue })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
