export function HorseFormScreen() {
  return null;
}
