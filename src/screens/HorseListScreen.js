export function HorseListScreen() {
  return null;
}
