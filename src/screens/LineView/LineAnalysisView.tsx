import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartColorMode } from '@/components/charts/stationChartColors';
import { LineSettingsSheet } from '@/components/LineSettingsSheet';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import { useLineFormat } from '@/hooks/useLineFormat';
import { describeShift } from '@/locales/lineFormat';
import { updateLineSettings } from '@/store/lineActions';
import { SPACE } from '@/theme/metrics';
import { ElementDetailSheet } from './ElementDetailSheet';
import { FlowList } from './FlowList';
import { LineFigures } from './LineFigures';
import { OlderRevisionNotice } from './OlderRevisionNotice';
import { StationChartCard } from './StationChartCard';

/** The content of Line View for a line whose stations all have a time. */
export function LineAnalysisView({ resolvedLine }: { resolvedLine: ResolvedLine }): ReactNode {
  const format = useLineFormat();
  const { t } = format;
  const { line, stations, takt } = resolvedLine;
  const [colorMode, setColorMode] = useState<ChartColorMode>('step');
  const [selectedElementId, setSelectedElementId] = useState<string>();
  const [isEditingSettings, setIsEditingSettings] = useState(false);
  const selectedIndex = line.elements.findIndex(({ id }) => id === selectedElementId);

  const header = (
    <View style={styles.header}>
      <LineFigures resolvedLine={resolvedLine} />
      <OlderRevisionNotice stations={stations} />
      <StationChartCard
        resolvedLine={resolvedLine}
        colorMode={colorMode}
        onChangeColorMode={setColorMode}
        onSelectElement={setSelectedElementId}
      />
      <RowGroup>
        <ListRow
          title={t(takt ? 'lines.settings.title' : 'lines.view.enterDemand')}
          subtitle={describeShift(line, format)}
          icon="sliders"
          hasChevron
          onPress={() => setIsEditingSettings(true)}
        />
      </RowGroup>
    </View>
  );

  return (
    <>
      <FlowList
        resolvedLine={resolvedLine}
        header={header}
        onSelectElement={setSelectedElementId}
      />
      {selectedIndex >= 0 && (
        <ElementDetailSheet
          resolvedLine={resolvedLine}
          elementIndex={selectedIndex}
          colorMode={colorMode}
          onClose={() => setSelectedElementId(undefined)}
        />
      )}
      {isEditingSettings && (
        <LineSettingsSheet
          title={t('lines.settings.title')}
          submitLabel={t('common.save')}
          settings={line}
          focusedField={takt ? undefined : 'demandPerShift'}
          onSubmit={(settings) => updateLineSettings(line.id, settings)}
          onClose={() => setIsEditingSettings(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.md, paddingBottom: SPACE.md } });
