export function SavedModelScreen() {
  return null;
}
