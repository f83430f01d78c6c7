import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { LineExportButton } from '@/components/export/LineExportButton';
import { IconButton } from '@/components/IconButton';
import { LineGate } from '@/components/LineGate';
import { LineProblemState } from '@/components/LineProblemState';
import { Screen } from '@/components/Screen';
import type { Line } from '@/domain/line/schema';
import { useLineResolution } from '@/hooks/useLineResolution';
import { useTranslation } from '@/hooks/useTranslation';
import type { StackScreenProps } from '@/navigation/routes';
import { SPACE } from '@/theme/metrics';
import { LineAnalysisView } from './LineAnalysisView';

function LineView({ line }: { line: Line }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lineId = line.id;
  const resolution = useLineResolution(line);
  const isReady = resolution.status === 'ready';

  return (
    <Screen
      title={line.name}
      isTitleUserText
      layout={isReady ? 'fixed' : 'scroll'}
      actions={
        <>
          <LineExportButton resolution={resolution} />
          <IconButton
            label={t('lines.editLine')}
            icon="edit-2"
            iconSize={20}
            onPress={() => navigation.navigate('LineEditor', { lineId })}
          />
        </>
      }
      footer={
        isReady && (
          <View style={styles.buttons}>
            <Button
              label={t('lines.view.rebalance')}
              icon="shuffle"
              variant="outline"
              style={styles.button}
              onPress={() => navigation.navigate('Rebalance', { lineId })}
            />
            <Button
              label={t('lines.view.simulate')}
              icon="activity"
              style={styles.button}
              onPress={() => navigation.navigate('Simulation', { lineId })}
            />
          </View>
        )
      }
    >
      {isReady ? (
        <LineAnalysisView resolvedLine={resolution} />
      ) : (
        <>
          {line.isSample && <Badge label={t('common.sample')} />}
          <LineProblemState lineId={lineId} problem={resolution} />
        </>
      )}
    </Screen>
  );
}

export function LineViewScreen({ route }: StackScreenProps<'LineView'>): ReactNode {
  return <LineGate lineId={route.params.lineId}>{(line) => <LineView line={line} />}</LineGate>;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
