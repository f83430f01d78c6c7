import { useNavigation } from '@react-navigation/native';
import { SAMPLE_LINE_ID } from '@/domain/sample/createSampleLine';
import { isSampleComplete } from '@/domain/sample/sampleRecords';
import { useDatabase } from '@/store/databaseStore';
import { loadSample } from '@/store/sampleActions';
import { useTranslation } from '@/hooks/useTranslation';
import { runAction } from './runAction';

/** `openSample` first adds the sample records that are missing, which `label` announces. */
export function useSampleLine(): { label: string; openSample: () => Promise<void> } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isComplete = useDatabase(isSampleComplete);

  async function openSample(): Promise<void> {
    if (isComplete || (await runAction(loadSample))) {
      navigation.navigate('LineView', { lineId: SAMPLE_LINE_ID });
    }
  }

  return { label: t(isComplete ? 'sample.open' : 'sample.load'), openSample };
}
