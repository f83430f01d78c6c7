import type { statistics as english } from '../en/statistics';

export const statistics: typeof english = {
  accuracy: {
    unknown: 'Epsilon ab 2 vollständigen Zyklen',
    sufficient: '±%{epsilon}, genug Zyklen',
    insufficient: {
      one: '±%{epsilon}, noch etwa 1 Zyklus',
      other: '±%{epsilon}, noch etwa %{count} Zyklen',
    },
  },
};
