import type { rebalance as english } from '../en/rebalance';

export const rebalance: typeof english = {};
