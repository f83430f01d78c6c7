import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TaskCancelledError, type TaskOptions } from '@/domain/task';
import { useTranslation } from '@/hooks/useTranslation';
import { DiskFullError, type ExportFile } from '@/store/exportFiles';
import { getServices } from '@/store/services';
import { SPACE } from '@/theme/metrics';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { describeError } from '../runAction';
import { Sheet } from '../Sheet';
import { TaskProgress } from '../TaskProgress';
import { useCancellableTask } from '../useCancellableTask';
import { shareExport } from './shareExport';

export type ExportOption = {
  extension: keyof typeof ICONS;
  description: string;
  createFile: (options: TaskOptions) => Promise<ExportFile>;
};

type ExportSheetProps = {
  title: string;
  /** Names what will be exported. */
  subject: string;
  options: readonly ExportOption[];
  onClose: () => void;
  /** Stays mounted during an export. */
  children?: ReactNode;
};

const ICONS = { pdf: 'file-text', xlsx: 'grid', csv: 'list' } satisfies Record<string, IconName>;

/**
 * Offers the formats, shows the progress of the chosen one and hands the file to the share sheet.
 * Unmounting cancels the export, so Cancel responds at once even while the system prints a PDF.
 */
export function ExportSheet({
  title,
  subject,
  options,
  onClose,
  children,
}: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { progressRatio, startTask } = useCancellableTask();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runExport({ createFile }: ExportOption, taskOptions: TaskOptions): Promise<void> {
    // Timers stop while the phone is locked, and the time slices with them.
    const allowScreenSleep = getServices().device.keepScreenAwake();
    setErrorMessage(undefined);
    taskOptions.onProgress?.(0);
    try {
      const file = await createFile(taskOptions).finally(allowScreenSleep);
      onClose();
      await shareExport(file, t);
    } catch (error) {
      if (error instanceof TaskCancelledError) return;
      setErrorMessage(
        error instanceof DiskFullError ? t('reports.sheet.noSpace') : describeError(error, t),
      );
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary" numberOfLines={2}>
        {subject}
      </AppText>
      {errorMessage && (
        <Notice tone="error" title={t('reports.sheet.failed')} message={errorMessage} />
      )}
      {progressRatio === undefined ? (
        <View style={styles.options}>
          {options.map((option) => (
            <ListRow
              key={option.extension}
              title={t(`reports.sheet.formats.${option.extension}`)}
              accessibilityLabel={t(`reports.sheet.formats.${option.extension}`)}
              subtitle={option.description}
              icon={ICONS[option.extension]}
              hasChevron
              onPress={() => startTask((taskOptions) => runExport(option, taskOptions))}
            />
          ))}
        </View>
      ) : (
        <TaskProgress
          label={t('reports.sheet.preparing')}
          ratio={progressRatio}
          onCancel={onClose}
        />
      )}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { marginHorizontal: -SPACE.lg } });
