import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { ListRow } from '@/components/ListRow';
import { listContentStyles, Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { AboutHeader } from './AboutHeader';
import licences from './licences.json';

const { packages, texts } = licences;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const [openPackage, setOpenPackage] = useState<(typeof packages)[number]>();
  return (
    <Screen title={t('about.title')} layout="fixed">
      <FlatList
        data={packages}
        keyExtractor={({ name }) => name}
        windowSize={5}
        contentContainerStyle={listContentStyles.regular}
        ListHeaderComponent={AboutHeader}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === packages.length - 1}>
            <ListRow
              title={item.name}
              subtitle={item.licence}
              hasChevron
              onPress={() => setOpenPackage(item)}
            />
          </CardRow>
        )}
      />
      {openPackage && (
        <Sheet title={openPackage.name} onClose={() => setOpenPackage(undefined)}>
          <AppText preset="caption" color="textSecondary" selectable>
            {texts[openPackage.textIndex] || t('about.noText', { licence: openPackage.licence })}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
