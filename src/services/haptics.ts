import type { Feedback } from '@/domain/recorder/feedback';

export type Haptics = { playFeedback: (feedback: Feedback) => void };
