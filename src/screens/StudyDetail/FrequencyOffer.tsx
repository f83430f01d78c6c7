import truncate from 'lodash/truncate';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { runAction } from '@/components/runAction';
import type { RevisionProps } from '@/components/study/revisionProps';
import { showToast } from '@/components/toast';
import { proposeFrequencies } from '@/domain/study/frequencies';
import { useTranslation } from '@/hooks/useTranslation';
import { saveFrequencies } from '@/store/evaluationActions';

const MAX_LISTED_STEP_COUNT = 6;
const MAX_NAME_LENGTH = 30;

export function FrequencyOffer({ study, revision }: RevisionProps): ReactNode {
  const { t } = useTranslation();
  const proposal = proposeFrequencies(revision);
  if (!proposal) return null;

  const address = { studyId: study.id, revisionId: revision.id };
  const previousFrequencies = proposal.map((item) => ({ ...item, frequency: item.step.frequency }));
  const applyProposal = (): void => {
    saveFrequencies(address, proposal);
    showToast({
      message: t('studyDetail.frequencyOffer.applied'),
      onUndo: () => runAction(() => saveFrequencies(address, previousFrequencies)),
    });
  };

  const counts = proposal
    .slice(0, MAX_LISTED_STEP_COUNT)
    .map(
      ({ step, timeCount }) =>
        `${timeCount}×\u00A0${truncate(step.name, { length: MAX_NAME_LENGTH, omission: '…' })}`,
    );
  const unlistedCount = proposal.length - counts.length;
  if (unlistedCount > 0) {
    counts.push(t('studyDetail.frequencyOffer.moreSteps', { count: unlistedCount }));
  }
  return (
    <Notice
      icon="repeat"
      title={t('studyDetail.frequencyOffer.title')}
      message={t('studyDetail.frequencyOffer.message', { counts: counts.join(', ') })}
      actions={[
        { label: t('studyDetail.frequencyOffer.apply'), onPress: () => runAction(applyProposal) },
      ]}
    />
  );
}
