export type Feedback = 'start' | 'step' | 'cycleEnd' | 'interruption' | 'stop' | 'undo';
