import type { IconName } from './Icon';

export const ELEMENT_ICONS = {
  buffer: 'layers',
  conveyor: 'chevrons-right',
} as const satisfies Record<string, IconName>;
