export function VisitFormScreen() {
  return null;
}
