import { Skia } from '@shopify/react-native-skia';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { AppError } from '../../domain/AppError';
import { useServices } from '../../services';
import { generateReportPdf } from '../report/generateReportPdf';

/** Generates the PDF of a saved report on each mount and returns `{query, progress}`. Unmounting cancels. */
export function useReportPdf(reportId) {
  const services = useServices();
  const [progress, setProgress] = useState({ stage: 'records' });
  const query = useQuery({
    queryKey: ['reportPdf', reportId],
    queryFn: ({ signal }) =>
      generateReportPdf(services, reportId, { skia: Skia, signal, onProgress: setProgress }),
    staleTime: Infinity,
    gcTime: 0,
  });
  return { query, progress };
}

export function usePrintPdf() {
  const { pdf } = useServices();
  return useMutation({
    mutationFn: ({ path, fileName }) =>
      pdf.printFile({ path, jobName: fileName }).catch(error => {
        throw new AppError('reportPrintFailed', {}, error);
      }),
  });
}

export function useSharePdf() {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: ({ path, fileName }) =>
      sharing.shareFile({ path, mimeType: 'application/pdf', title: fileName }),
  });
}
