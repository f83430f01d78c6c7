import sumBy from 'lodash/sumBy';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { Sheet } from '@/components/Sheet';
import type { RevisionProps } from '@/components/study/revisionProps';
import {
  assignStepToDraft,
  isDraftAssignable,
  listStepConsequences,
  type StepConsequence,
  type StepDraft,
} from '@/domain/steps/stepEdits';
import { getActiveSteps } from '@/domain/study/study';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';

const DELETE_OPTION = 'delete';

type StepReviewSheetProps = RevisionProps & {
  drafts: StepDraft[];
  onDraftsChange: (drafts: StepDraft[]) => void;
  onConfirm: () => void;
  onClose: () => void;
};

/** Shows what becomes of each removed or uncertain step, and lets the user change it. */
export function StepReviewSheet({
  study,
  revision,
  drafts,
  onDraftsChange,
  onConfirm,
  onClose,
}: StepReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<StepConsequence>();
  const consequences = listStepConsequences(study, revision, drafts);
  const deletedCount = sumBy(consequences, ({ draftIndex, timeCount }) =>
    draftIndex === undefined ? timeCount : 0,
  );
  const describeDraft = (draftIndex: number): string =>
    t('steps.review.step', { number: draftIndex + 1, name: drafts[draftIndex].name });
  const targets = drafts.flatMap((draft, draftIndex) =>
    isDraftAssignable(draft) ? [{ value: draftIndex, label: describeDraft(draftIndex) }] : [],
  );
  const hasTargets = targets.length > 0;
  const hasTimes = consequences.some(({ timeCount }) => timeCount > 0);
  const titleKey = hasTimes ? 'steps.review.title' : 'steps.review.untimed.title';
  const selectionNamespace = selection?.timeCount ? 'steps.review' : 'steps.review.untimed';

  function describeConsequence({ timeCount: count, draftIndex }: StepConsequence): string {
    const namespace = count > 0 ? 'steps.review' : 'steps.review.untimed';
    return draftIndex === undefined
      ? t(`${namespace}.deleted`, { count })
      : t(`${namespace}.kept`, { count, target: describeDraft(draftIndex) });
  }

  return (
    <>
      <Sheet
        title={t(hasTargets ? titleKey : 'steps.review.removeTitle')}
        layout="fixed"
        onClose={onClose}
        footer={
          <Button
            label={
              deletedCount > 0
                ? t('steps.review.deleteAndSave', { count: deletedCount })
                : t('steps.review.save')
            }
            variant={deletedCount > 0 ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
        }
      >
        <FlatList
          data={consequences}
          keyExtractor={({ step }) => step.id}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <AppText color="textSecondary" style={styles.message}>
              {t(hasTargets ? 'steps.review.message' : 'steps.review.removeMessage')}
            </AppText>
          }
          renderItem={({ item }) => {
            const { step, draftIndex } = item;
            const isDeleted = draftIndex === undefined;
            const number = getActiveSteps(revision).indexOf(step) + 1;
            return (
              <ListRow
                title={t('steps.review.step', { number, name: step.name })}
                icon={isDeleted ? 'trash-2' : 'corner-down-right'}
                hasChevron={hasTargets}
                onPress={hasTargets ? () => setSelection(item) : undefined}
              >
                <AppText preset="caption" color={isDeleted ? 'danger' : 'textSecondary'}>
                  {describeConsequence(item)}
                </AppText>
              </ListRow>
            );
          }}
        />
      </Sheet>
      {selection && (
        <OptionSheet<number | typeof DELETE_OPTION>
          title={t(`${selectionNamespace}.chooseTarget`, { name: selection.step.name })}
          options={[
            ...targets,
            { value: DELETE_OPTION, label: t(`${selectionNamespace}.deleteOption`) },
          ]}
          value={selection.draftIndex ?? DELETE_OPTION}
          onChange={(value) => {
            const draftIndex = value === DELETE_OPTION ? undefined : value;
            onDraftsChange(assignStepToDraft(drafts, selection.step.id, draftIndex));
          }}
          onClose={() => setSelection(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
