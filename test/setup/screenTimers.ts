import { installFakeTimers } from '../fakeTimers';

// Clocks, lists and the tab navigator update state from timers, which must not fire outside act().
beforeEach(installFakeTimers);
