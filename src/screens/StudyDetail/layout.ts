import { useScreenLayout } from '@/hooks/useScreenLayout';

/** In points at a text scale of 1. */
const MIN_REGULAR_HEIGHT = 700;
const MIN_HEIGHT_FOR_FULL_RESULT = 660;

type StudyDetailLayout = {
  /** The header leaves too little of the window for a tab's content. */
  isShort: boolean;
  isResultCompact: boolean;
};

export function useStudyDetailLayout(): StudyDetailLayout {
  const { scaledHeight } = useScreenLayout();
  return {
    isShort: scaledHeight < MIN_REGULAR_HEIGHT,
    isResultCompact: scaledHeight < MIN_HEIGHT_FOR_FULL_RESULT,
  };
}
