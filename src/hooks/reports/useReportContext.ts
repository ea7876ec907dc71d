import type { ReportContext } from '@/domain/reports/reportContext';
import { useCountry } from '@/hooks/account/useProfile';
import { useRecordsById } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';

export function useReportContext(): ReportContext {
  return {
    ownersById: useRecordsById('owners'),
    propertiesById: useRecordsById('properties'),
    country: useCountry(),
    today: useToday(),
  };
}
