import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { OptionSheet } from '@/components/OptionSheet';
import { SectionLabel } from '@/components/SectionLabel';
import { UNIT_SYMBOLS } from '@/domain/numbers/units';
import type { RevisionComparison } from '@/domain/revisions/compareRevisions';
import type { Revision, Study } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDate } from '@/locales/formatDate';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { ComparisonRow, getBarColors } from './ComparisonRow';

export type RevisionPair = { old: Revision; new: Revision };

const SIDES = ['old', 'new'] as const;

type ComparisonHeaderProps = {
  study: Study;
  pair: RevisionPair;
  comparison: RevisionComparison;
  onSelect: (side: keyof RevisionPair, revisionId: string) => void;
};

/** The two revision pickers, the table's header and its total. */
export function ComparisonHeader({
  study,
  pair,
  comparison: { total, steps, hasUntimedSteps },
  onSelect,
}: ComparisonHeaderProps): ReactNode {
  const { t, language } = useTranslation();
  const barColors = getBarColors(useTheme().colors);
  const [openSide, setOpenSide] = useState<keyof RevisionPair>();
  const isStopwatch = study.mode === 'simple';
  const unmeasuredSide = SIDES.find((side) => total[`${side}Ms`] === null);

  function renderPicker(side: keyof RevisionPair): ReactNode {
    const label = t('studies.revisionNumber', { number: pair[side].number });
    return (
      <Chip
        label={label}
        accessibilityLabel={`${t(`revisions.compare.pick.${side}`)}: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setOpenSide(side)}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <View style={styles.titleRow}>
          <SectionLabel label={t('revisions.compare.title')} />
          <View style={styles.line}>
            {renderPicker('old')}
            <Icon name="arrow-right" size={14} color="textMuted" />
            {renderPicker('new')}
          </View>
        </View>
        {unmeasuredSide ? (
          <Notice
            message={t('revisions.compare.unmeasured', { number: pair[unmeasuredSide].number })}
          />
        ) : (
          hasUntimedSteps && <Notice tone="warning" message={t('revisions.compare.untimedSteps')} />
        )}
      </View>
      <CardRow isFirst isLast={false}>
        <View style={[styles.line, styles.labels]}>
          {SIDES.map((side) => (
            <View key={side} style={[styles.line, styles.cell, side === 'new' && styles.centered]}>
              <View style={[styles.swatch, { backgroundColor: barColors[side] }]} />
              <AppText preset="microStrong" color="textSecondary">
                {t(`revisions.compare.${side}`)}
              </AppText>
            </View>
          ))}
          <AppText preset="microStrong" color="textSecondary" align="right" style={styles.cell}>
            {t('revisions.compare.delta', { unit: UNIT_SYMBOLS[study.unit] })}
          </AppText>
        </View>
      </CardRow>
      <CardRow isFirst={false} isLast={isStopwatch || steps.length === 0}>
        <ComparisonRow
          change={{ ...total, name: t('studyDetail.result.title') }}
          unit={study.unit}
          scaleMs={Math.max(total.oldMs ?? 0, total.newMs ?? 0)}
          isTotal
          isPartial={hasUntimedSteps}
        />
      </CardRow>
      {openSide && (
        <OptionSheet
          title={t(`revisions.compare.pick.${openSide}`)}
          options={study.revisions.map(({ id, number, createdAt }) => ({
            value: id,
            label: t('revisions.name', { number }),
            description: formatDate(createdAt, language),
          }))}
          value={pair[openSide].id}
          onChange={(revisionId) => onSelect(openSide, revisionId)}
          onClose={() => setOpenSide(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.md, paddingVertical: SPACE.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  labels: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  cell: { flex: 1 },
  centered: { justifyContent: 'center' },
  swatch: { width: 14, height: 7, borderRadius: RADIUS.pill },
});
