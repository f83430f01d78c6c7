import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DEFAULT_LINE_SETTINGS, type LineSettings } from '@/domain/line/lineEdits';
import type { Study } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { addLine, appendStudyStation } from '@/store/lineActions';
import { LineSettingsSheet } from './LineSettingsSheet';

type NewLineSheetProps = {
  /** Becomes the line's first station. */
  study?: Study;
  onClose: () => void;
};

/** Creates a line and opens it in the Line Editor. */
export function NewLineSheet({ study, onClose }: NewLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function createLine(settings: LineSettings): void {
    const { id: lineId } = addLine(settings);
    if (study) appendStudyStation(lineId, study);
    navigation.navigate('LineEditor', { lineId });
  }

  return (
    <LineSettingsSheet
      title={t('lines.newLine')}
      submitLabel={t('lines.createLine')}
      settings={DEFAULT_LINE_SETTINGS}
      focusedField="name"
      onSubmit={createLine}
      onClose={onClose}
    />
  );
}
