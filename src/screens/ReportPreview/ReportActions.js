import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { useToast } from '../../components/ToastProvider';
import { usePrintPdf, useSharePdf } from '../../data/hooks/reportPdf';

export function ReportActions({ file }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const printPdf = usePrintPdf();
  const sharePdf = useSharePdf();
  const options = { onError: error => showError(error) };
  return (
    <Row isWrapping>
      <Button
        icon={Printer}
        label={t('reportPreview.print')}
        variant="secondary"
        isBusy={printPdf.isPending}
        onPress={() => printPdf.mutate(file, options)}
        style={styles.button}
      />
      <Button
        icon={Share}
        label={t('reportPreview.share')}
        isBusy={sharePdf.isPending}
        onPress={() => sharePdf.mutate(file, options)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
