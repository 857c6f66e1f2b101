export function AdjustmentHistoryScreen() {
  return null;
}
