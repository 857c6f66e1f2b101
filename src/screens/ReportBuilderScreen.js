export function ReportBuilderScreen() {
  return null;
}
