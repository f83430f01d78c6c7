import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useTranslation } from '@/hooks/useTranslation';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="info"
        title={t('about.title')}
        subtitle={t('about.hint')}
        hasChevron
        onPress={() => navigation.navigate('About')}
      />
    </RowGroup>
  );
}
