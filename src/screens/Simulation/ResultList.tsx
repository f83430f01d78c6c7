import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { CardRow } from '@/components/CardRow';
import { listContentStyles } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import type { SimRun } from '@/domain/simulation/schema';
import { useTranslation } from '@/hooks/useTranslation';
import type { Translate } from '@/locales/translate';
import { SPACE } from '@/theme/metrics';
import { FillLevelRow } from './FillLevelRow';
import { StationTimesHeader, StationTimesRow } from './StationTimesRow';

/** A taller form is scrolled away, since it would push a new result off the screen. */
const MAX_VISIBLE_FORM_HEIGHT_RATIO = 0.3;

function createSection(label: string, note: string, rows: ReactElement[]): ReactElement[] {
  if (rows.length === 0) return [];
  return [
    <View key={label} style={styles.sectionLabel}>
      <SectionLabel label={label} trailing={note} />
    </View>,
    ...rows.map((row, rowIndex) => (
      <CardRow key={row.key} isFirst={rowIndex === 0} isLast={rowIndex === rows.length - 1}>
        {row}
      </CardRow>
    )),
  ];
}

function createRows(run: SimRun, t: Translate): ReactElement[] {
  const { stations, fillLevels } = run.results;
  return [
    ...createSection(t('simulation.stations.heading'), t('simulation.stations.note'), [
      <StationTimesHeader key="columns" />,
      ...stations.map((times) => (
        <StationTimesRow key={times.elementIndex} run={run} times={times} />
      )),
    ]),
    ...createSection(
      t('simulation.fill.heading'),
      t('simulation.fill.note'),
      fillLevels.map((levels) => (
        <FillLevelRow key={levels.elementIndex} run={run} levels={levels} />
      )),
    ),
  ];
}

type ResultListProps = {
  run: SimRun | undefined;
  /** The form. */
  children: ReactNode;
  /** Shown between the form and the rows. */
  summary: ReactNode;
  /** Fills the screen while there is no run. */
  placeholder: ReactElement | undefined;
};

/** The screen's scrolling content. A line has up to 100 rows, so they are virtualised. */
export function ResultList({ run, children, summary, placeholder }: ResultListProps): ReactNode {
  const { t } = useTranslation();
  const rows = useMemo(() => (run ? createRows(run, t) : []), [run, t]);
  const { height: windowHeight } = useWindowDimensions();
  const listRef = useRef<FlatList>(null);
  const scrolledRunIdRef = useRef(run?.id);

  /** The marker above the summary is keyed by the run, so it reports its position for each. */
  function scrollToNewRun({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (run?.id === scrolledRunIdRef.current) return;
    scrolledRunIdRef.current = run?.id;
    const isFormTall = layout.y > windowHeight * MAX_VISIBLE_FORM_HEIGHT_RATIO;
    listRef.current?.scrollToOffset({ offset: isFormTall ? layout.y : 0 });
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={({ item }) => item}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <View key={run?.id} onLayout={scrollToNewRun} style={styles.marker} />
          {summary}
        </View>
      }
      ListEmptyComponent={placeholder}
      contentContainerStyle={listContentStyles.regular}
      windowSize={7}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
  marker: { height: 1, marginBottom: -SPACE.md - 1 },
  sectionLabel: { paddingVertical: SPACE.md },
});
