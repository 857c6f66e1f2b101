import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../components/Screen';
import { TracingEditor } from './Workbench/TracingEditor';
import { useWorkbenchSession } from './Workbench/useWorkbenchSession';

export function WorkbenchScreen({ route }) {
  const { t } = useTranslation();
  const { session, queries } = useWorkbenchSession(route.params);
  return session ? (
    <TracingEditor session={session} />
  ) : (
    <PendingScreen title={t('workbench.title')} queries={queries} />
  );
}
