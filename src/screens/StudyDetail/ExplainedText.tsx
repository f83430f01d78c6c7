import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SIZE } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/textStyles';
import type { Topic } from './ExplanationSheet';
import { ExplanationTrigger } from './ExplanationTrigger';

const VERTICAL_HIT_SLOP = (SIZE.touchTarget - TEXT_STYLES.caption.lineHeight) / 2;

type ExplainedTextProps = { text: string; topics: readonly Topic[] };

export function ExplainedText({ text, topics }: ExplainedTextProps): ReactNode {
  return (
    <ExplanationTrigger
      topics={topics}
      label={text}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
    >
      <AppText preset="caption" color="textMuted">
        {`${text}\u00A0`}
        <Icon name="info" size={12} color="textMuted" />
      </AppText>
    </ExplanationTrigger>
  );
}
