import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import {
  applyKeyTestEntry,
  getKeyChecks,
  getKeyTestVerdict,
  INITIAL_KEY_TEST,
  type KeyCheckName,
} from '@/domain/recorder/keyTest';
import { useTranslation } from '@/hooks/useTranslation';
import { startKeyTestCapture } from '@/store/recorder/keyTestCapture';
import { SPACE } from '@/theme/metrics';
import { CheckList } from './CheckList';
import { InstructionCard } from './InstructionCard';
import { PressList } from './PressList';
import { VerdictCard } from './VerdictCard';

type KeyTestRunProps = {
  supportsBackground: boolean;
  onError: () => void;
  onRestart: () => void;
  onFinish: () => void;
};

/** Holds the volume keys for as long as it is mounted. */
export function KeyTestRun({
  supportsBackground,
  onError,
  onRestart,
  onFinish,
}: KeyTestRunProps): ReactNode {
  const { t } = useTranslation();
  const [keyTest, setKeyTest] = useState(INITIAL_KEY_TEST);
  const handleError = useEffectEvent(onError);

  useEffect(
    () =>
      startKeyTestCapture({
        onEntry: (entry, isInBackground) =>
          setKeyTest((current) => applyKeyTestEntry(current, entry, isInBackground)),
        onError: () => handleError(),
      }),
    [],
  );

  function reportFailure(name: KeyCheckName): void {
    setKeyTest((current) => ({
      ...current,
      failedCheckNames: [...current.failedCheckNames, name],
    }));
  }

  const checks = getKeyChecks(keyTest, supportsBackground);
  const currentCheck = checks.find(({ result }) => result === 'pending');
  const footer = currentCheck ? (
    <Button
      label={t('keyTest.reportFailure')}
      variant="outline"
      onPress={() => reportFailure(currentCheck.name)}
    />
  ) : (
    <View style={styles.buttons}>
      <Button
        label={t('keyTest.restart')}
        variant="outline"
        onPress={onRestart}
        style={styles.button}
      />
      <Button label={t('common.done')} onPress={onFinish} style={styles.button} />
    </View>
  );

  return (
    <Screen title={t('keyTest.title')} footer={footer}>
      {currentCheck ? (
        <InstructionCard
          checkName={currentCheck.name}
          checkNumber={checks.indexOf(currentCheck) + 1}
          checkCount={checks.filter(({ result }) => result !== 'unsupported').length}
          isKeyDown={keyTest.keyState.pendingPress !== undefined}
        />
      ) : (
        <VerdictCard verdict={getKeyTestVerdict(checks)} />
      )}
      <PressList presses={keyTest.presses} />
      <CheckList checks={checks} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
});
