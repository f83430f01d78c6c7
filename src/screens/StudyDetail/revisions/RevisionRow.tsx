import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { requestConfirmation } from '@/components/confirmation';
import { Duration } from '@/components/Duration';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { PromptSheet } from '@/components/PromptSheet';
import { runAction } from '@/components/runAction';
import type { RevisionProps } from '@/components/study/revisionProps';
import { showToast } from '@/components/toast';
import { summarizeRevision } from '@/domain/study/summarizeRevision';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useIsBeingRecorded } from '@/hooks/useIsBeingRecorded';
import { useSummaryOptions } from '@/hooks/useSummaryOptions';
import { useTranslation } from '@/hooks/useTranslation';
import { describeCycleCount } from '@/locales/describeProgress';
import { formatDate } from '@/locales/formatDate';
import type { StackScreenProps } from '@/navigation/routes';
import { deleteRevision, saveRevisionNote } from '@/store/revisionActions';

export function RevisionRow({
  study,
  revision,
  isShown,
}: RevisionProps & { isShown: boolean }): ReactNode {
  const { t, language } = useTranslation();
  const fields = useFieldSchemas();
  const navigation = useNavigation<StackScreenProps<'StudyDetail'>['navigation']>();
  const summaryOptions = useSummaryOptions(study);
  const isBeingRecorded = useIsBeingRecorded(study.id);
  const [sheetName, setSheetName] = useState<'menu' | 'note'>();
  const closeSheet = (): void => setSheetName(undefined);

  const { number } = revision;
  const name = t('revisions.name', { number });
  const address = { studyId: study.id, revisionId: revision.id };
  const isCurrent = revision.id === study.currentRevisionId;
  const summary = summarizeRevision(revision, summaryOptions);
  const count = describeCycleCount(summary.cycleCount, study.mode, t);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('revisions.delete.title', { number }),
      message: t('revisions.delete.message', { cycles: count }),
      confirmLabel: t('revisions.delete.action'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => deleteRevision(address)))) {
      showToast({ message: t('revisions.delete.done', { number }) });
    }
  }

  const recordingLock = isBeingRecorded && {
    isDisabled: true,
    description: t('common.errors.recordingActive'),
  };
  const menuItems: MenuItem[] = [
    {
      label: t('revisions.editNote'),
      icon: 'edit-2',
      onPress: () => setSheetName('note'),
      ...recordingLock,
    },
    {
      label: t('revisions.delete.action'),
      icon: 'trash-2',
      isDestructive: true,
      onPress: confirmAndDelete,
      ...recordingLock,
      ...(study.revisions.length === 1 && {
        isDisabled: true,
        description: t('revisions.delete.onlyRevision'),
      }),
    },
  ];

  return (
    <>
      <ListRow
        title={name}
        subtitle={`${formatDate(revision.createdAt, language)} · ${count.replace(' ', '\u00A0')}`}
        leading={
          <Icon
            name={isShown ? 'check-circle' : 'circle'}
            size={18}
            color={isShown ? 'textPrimary' : 'textMuted'}
          />
        }
        trailing={<Duration durationMs={summary.realCycleMs} unit={study.unit} />}
        action={
          <IconButton
            label={t('common.moreFor', { name })}
            icon="more-vertical"
            iconSize={18}
            color="textSecondary"
            onPress={() => setSheetName('menu')}
          />
        }
        onPress={() => navigation.setParams({ revisionId: isCurrent ? undefined : revision.id })}
      >
        {revision.note ? (
          <AppText preset="caption" color="textSecondary" numberOfLines={3}>
            {revision.note}
          </AppText>
        ) : null}
        {isCurrent && study.revisions.length > 1 && <Badge label={t('revisions.current')} />}
      </ListRow>
      {sheetName === 'menu' && <MenuSheet title={name} items={menuItems} onClose={closeSheet} />}
      {sheetName === 'note' && (
        <PromptSheet
          title={name}
          label={t('revisions.note')}
          initialText={revision.note}
          schema={fields.optionalText()}
          multiline
          onSubmit={(note) => saveRevisionNote(address, note)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
