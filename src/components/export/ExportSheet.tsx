import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TaskOptions } from '@/domain/task';
import { useTranslation } from '@/hooks/useTranslation';
import { DiskFullError, type ExportFile } from '@/store/exportFiles';
import { SPACING } from '@/theme/metrics';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { describeError } from '../runAction';
import { Sheet } from '../Sheet';
import { TaskProgress } from '../TaskProgress';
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

/** Offers the formats, shows the progress of the chosen one and hands the file to the share sheet. */
export function ExportSheet({
  title,
  subject,
  options,
  onClose,
  children,
}: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const [progressRatio, setProgressRatio] = useState<number>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelExport(): void {
    controllerRef.current?.abort();
    setProgressRatio(undefined);
  }

  async function startExport({ createFile }: ExportOption): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorMessage(undefined);
    setProgressRatio(0);
    try {
      const onProgress = (ratio: number): void => {
        if (!signal.aborted) setProgressRatio(ratio);
      };
      const file = await createFile({ signal, onProgress });
      // The system's PDF printer cannot be interrupted, so a cancelled export may still finish.
      if (signal.aborted) return;
      onClose();
      await shareExport(file, t);
    } catch (error) {
      if (signal.aborted) return;
      setErrorMessage(
        error instanceof DiskFullError ? t('reports.sheet.noSpace') : describeError(error, t),
      );
      setProgressRatio(undefined);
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
              onPress={() => void startExport(option)}
            />
          ))}
        </View>
      ) : (
        <TaskProgress
          label={t('reports.sheet.preparing')}
          ratio={progressRatio}
          onCancel={cancelExport}
        />
      )}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { marginHorizontal: -SPACING.lg } });
