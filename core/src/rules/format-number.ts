/** Both languages group by thousands. This is many times cheaper than Intl on a phone. */
export const formatNumber = (value: number, decimals = 0) =>
  value.toFixed(decimals).replace(/^-?\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
