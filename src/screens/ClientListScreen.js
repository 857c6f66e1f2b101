export function ClientListScreen() {
  return null;
}
