import { type ReactElement, useState } from 'react';

import { NoActivityCard } from '@/app/reports/NoActivityCard';
import { type Period, PeriodPicker } from '@/app/reports/PeriodPicker';
import { ReportExportButtons } from '@/app/reports/ReportExportButtons';
import { ReportFigures } from '@/app/reports/ReportFigures';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { FEATURE_NAMES } from '@/constants/strings/common';
import { getRecentRange } from '@/domain/dateRange';
import { useReport } from '@/hooks/useReport';
import { useToday } from '@/hooks/useToday';

const DEFAULT_DAY_COUNT = 30;

export function ReportsScreen(): ReactElement {
  const today = useToday();
  const [period, setPeriod] = useState<Period>(DEFAULT_DAY_COUNT);
  const range = typeof period === 'number' ? getRecentRange(today, period) : period;
  const report = useReport(range);

  return (
    <Screen
      title={FEATURE_NAMES.reports}
      footer={report && <ReportExportButtons report={report} />}
    >
      <ScreenScrollView>
        <PeriodPicker period={period} range={range} onChange={setPeriod} />
        {report?.hasActivity === false && <NoActivityCard />}
        {report ? <ReportFigures report={report} /> : <LoadingIndicator />}
      </ScreenScrollView>
    </Screen>
  );
}
