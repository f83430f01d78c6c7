export const rebalance = {};
