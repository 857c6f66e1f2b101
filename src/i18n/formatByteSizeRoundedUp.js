import { formatByteSize } from './format';

/** `formatByteSize` for a size that must not look smaller: one over a limit, or a shortfall. */
export function formatByteSizeRoundedUp(byteSize) {
  const displayedUnit = [1e9, 1e6].find(unit => byteSize >= unit);
  const step = displayedUnit ? displayedUnit / 10 : 1;
  return formatByteSize(Math.ceil(byteSize / step) * step);
}
