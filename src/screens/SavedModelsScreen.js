export function SavedModelsScreen() {
  return null;
}
