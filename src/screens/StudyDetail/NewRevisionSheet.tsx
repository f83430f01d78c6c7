import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PromptSheet } from '@/components/PromptSheet';
import type { Study } from '@/domain/study/schema';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/hooks/useTranslation';
import type { StackScreenProps } from '@/navigation/routes';
import { startRevision } from '@/store/revisionActions';

type NewRevisionSheetProps = { study: Study; onClose: () => void };

/** Starts a revision and shows it. */
export function NewRevisionSheet({ study, onClose }: NewRevisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const fieldSchemas = useFieldSchemas();
  const navigation = useNavigation<StackScreenProps<'StudyDetail'>['navigation']>();
  return (
    <PromptSheet
      title={t('studyDetail.menu.newRevision')}
      label={t('studyDetail.newRevision.note')}
      hint={t('studyDetail.newRevision.hint')}
      schema={fieldSchemas.optionalText()}
      submitLabel={t('studyDetail.newRevision.start')}
      onSubmit={(note) => {
        startRevision(study.id, note);
        navigation.setParams({ revisionId: undefined });
      }}
      onClose={onClose}
    />
  );
}
