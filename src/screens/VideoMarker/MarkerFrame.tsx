import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import type { RevisionProps } from '@/components/study/revisionProps';
import { useTranslation } from '@/hooks/useTranslation';

type MarkerFrameProps = RevisionProps &
  Pick<ComponentProps<typeof Screen>, 'layout' | 'footer' | 'actions' | 'children'>;

/** The header that every state of the screen shares. Done leads to Study Detail. */
export function MarkerFrame({
  study,
  revision,
  actions,
  ...screenProps
}: MarkerFrameProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const revisionId = revision.id === study.currentRevisionId ? undefined : revision.id;
  const showStudyDetail = StackActions.popTo('StudyDetail', { studyId: study.id, revisionId });
  return (
    <Screen
      title={study.name}
      isTitleUserText
      actions={
        <>
          {actions}
          <Button
            label={t('common.done')}
            variant="plain"
            onPress={() => navigation.dispatch(showStudyDetail)}
          />
        </>
      }
      {...screenProps}
    />
  );
}
