import type { ReactElement } from 'react';

import { buildReportHtml } from '@/app/reports/pdf/reportHtml';
import { SaveShareButtons } from '@/components/SaveShareButtons';
import { REPORT_STRINGS } from '@/constants/strings/reports';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { countRangeDays } from '@/domain/dateRange';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useFileExport } from '@/hooks/useFileExport';
import { useToday } from '@/hooks/useToday';
import type { Report } from '@/types/report';

export function ReportExportButtons({ report }: { report: Report }): ReactElement {
  const { pdf } = useServices();
  const { isLargeText } = useTheme();
  const analytics = useAnalytics();
  const today = useToday();

  async function createPdf(): Promise<Uint8Array> {
    const [regular, bold] = await Promise.all([
      pdf.loadFontBase64('regular'),
      pdf.loadFontBase64('bold'),
    ]);
    return pdf.renderPdf(buildReportHtml(report, today, { regular, bold }));
  }

  const fileExport = useFileExport({
    kind: 'pdf',
    baseName: 'kalvikkan-report',
    createBytes: createPdf,
    onExported: () => analytics.track('report_created', { dayCount: countRangeDays(report.range) }),
  });
  // With large text only the default label leaves room for both buttons in one row.
  const saveLabel = isLargeText ? undefined : REPORT_STRINGS.savePdf;
  return <SaveShareButtons {...fileExport} saveLabel={saveLabel} />;
}
