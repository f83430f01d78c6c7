import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { LineProblem } from '@/domain/line/resolveLine';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { RowGroup } from './RowGroup';

type LineProblemStateProps = { lineId: string; problem: LineProblem };

/** Says why a line has no figures and leads to the fix. It is the content of a 'scroll' screen. */
export function LineProblemState({ lineId, problem }: LineProblemStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (problem.status === 'noStation') {
    return (
      <EmptyState
        icon="git-commit"
        title={t('lines.problems.noStationTitle')}
        message={t('lines.problems.noStationMessage')}
      >
        <Button
          label={t('lines.element.add.station')}
          icon="plus"
          onPress={() => navigation.navigate('LineEditor', { lineId, initialSheet: 'newElement' })}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <Notice
        tone="warning"
        title={t('lines.problems.missingTimesTitle', { count: problem.stations.length })}
        message={t('lines.problems.missingTimesMessage')}
      />
      <RowGroup>
        {problem.stations.map(({ station: { id, name, studyId }, problem: stationProblem }) => {
          const isStudyProblem = studyId !== undefined && stationProblem !== 'missingStudy';
          return (
            <ListRow
              key={id}
              icon={isStudyProblem ? 'clock' : 'edit-2'}
              title={name}
              subtitle={t(`lines.problems.${stationProblem}`)}
              hasChevron
              onPress={() =>
                isStudyProblem
                  ? navigation.navigate('StudyDetail', { studyId })
                  : navigation.navigate('LineEditor', { lineId, initialSheet: { elementId: id } })
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
