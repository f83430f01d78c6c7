import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import {
  getSegmentPaint,
  getStopPaint,
  type ChartColorMode,
} from '@/components/charts/stationChartColors';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import { buildStationBar } from '@/domain/line/stationBars';
import { useLineFormat } from '@/hooks/useLineFormat';
import { joinFacts, shortenName } from '@/locales/formatText';
import { listElementFacts } from '@/locales/lineFormat';
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { CalculationTable, type CalculationRow } from './CalculationTable';
import { listEffectiveTimeTerms, listStopShareRows } from './elementCalculation';

type ElementDetailSheetProps = {
  resolvedLine: ResolvedLine;
  elementIndex: number;
  colorMode: ChartColorMode;
  onClose: () => void;
};

/** How an element's effective time comes about: for a station, the segments of its bar. */
export function ElementDetailSheet({
  resolvedLine,
  elementIndex,
  colorMode,
  onClose,
}: ElementDetailSheetProps): ReactNode {
  const format = useLineFormat();
  const { t, formatTime } = format;
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { line, stations, analysis } = resolvedLine;
  const element = line.elements[elementIndex];
  const { effectiveTimeMs, isInFlow } = analysis.elements[elementIndex];
  const station = stations.find((candidate) => candidate.elementIndex === elementIndex);
  const source = station?.source;

  function listTerms(): CalculationRow[] {
    if (!station?.steps.length) return listEffectiveTimeTerms(resolvedLine, elementIndex, format);
    const bar = buildStationBar(station, analysis);
    const stepRows = station.steps.map(
      ({ name, durationMs, valueClass }, stepIndex): CalculationRow => ({
        operator: stepIndex > 0 ? '+' : undefined,
        label: name,
        note: joinFacts([
          bar.parallelCount > 1 && `${formatTime(durationMs)} ÷ ${bar.parallelCount}`,
          valueClass && t(`lines.chart.valueClasses.${valueClass}`),
        ]),
        value: formatTime(bar.segments[stepIndex].durationMs),
        paint: getSegmentPaint(bar, bar.segments[stepIndex], stepIndex, colorMode, colors),
      }),
    );
    const stopRows = listStopShareRows(resolvedLine, elementIndex, format);
    return [...stepRows, ...stopRows.map((row) => ({ ...row, paint: getStopPaint(colors) }))];
  }

  function editElement(): void {
    onClose();
    navigation.navigate('LineEditor', { lineId: line.id, initialSheet: { elementId: element.id } });
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        label={t('lines.detail.edit')}
        variant="outline"
        onPress={editElement}
        style={styles.action}
      />
      {source && (
        <Button
          label={t('lines.detail.openStudy')}
          onPress={() => {
            onClose();
            navigation.navigate('StudyDetail', {
              studyId: source.study.id,
              revisionId: source.revision.id,
            });
          }}
          style={styles.action}
        />
      )}
    </View>
  );

  const header = (
    <>
      <AppText preset="caption" color="textSecondary">
        {joinFacts([
          source && t('lines.facts.study', { name: shortenName(source.study.name) }),
          source && t('lines.facts.revision', { number: source.revision.number }),
          station && !source && t('lines.detail.knownCycle'),
          ...listElementFacts(element, format),
        ])}
      </AppText>
      {!isInFlow && <Notice message={t('lines.detail.outsideFlow')} />}
    </>
  );
  const resultRow: CalculationRow = {
    operator: '=',
    label: t('lines.detail.effectiveTime'),
    value: formatTime(effectiveTimeMs),
  };

  return (
    <Sheet title={element.name} layout="fixed" onClose={onClose} footer={footer}>
      <CalculationTable header={header} rows={isInFlow ? [...listTerms(), resultRow] : []} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.sm },
  action: { flex: 1 },
});
