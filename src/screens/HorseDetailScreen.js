export function HorseDetailScreen() {
  return null;
}
