import { useState } from 'react';
import { splitIntoChunks } from '@/domain/arrays';
import { KIND_LABELS, type ItemDraft } from '@/domain/inspections/checklist';
import { buildInspectionReport } from '@/domain/inspections/inspectionReport';
import { REPORT_PHOTO } from '@/domain/media/photos';
import { getPaperSize, type Report } from '@/domain/reports/paper';
import { useAccount } from '@/hooks/account/useAccount';
import { useCountry } from '@/hooks/account/useProfile';
import { useRecord } from '@/hooks/records/useRecords';
import { useExport } from '@/hooks/reports/useExport';
import { useServices } from '@/hooks/useServices';
import type { Inspection } from '@/lib/api/types';

const CONCURRENT_DOWNLOAD_COUNT = 4;

export function useInspectionPdf(inspection: Inspection, items: readonly ItemDraft[]) {
  const { media } = useAccount();
  const { photoEncoder } = useServices();
  const paperSize = getPaperSize(useCountry().code);
  const propertyName = useRecord('properties', inspection.propertyId)?.name ?? '';
  const { isExporting, exportPdf } = useExport();
  const [isDownloading, setIsDownloading] = useState(false);
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);
  const photoIds = items.flatMap((item) => item.photoIds);

  /** Encodes one photo at a time, so that only one is decoded in memory. */
  async function createReport(): Promise<Report> {
    const photoSources = new Map<string, string>();
    for (const mediaId of photoIds) {
      const uri = media.getKnownUri(mediaId);
      if (uri) photoSources.set(mediaId, await photoEncoder.encodeToDataUri(uri, REPORT_PHOTO));
    }
    return buildInspectionReport({ inspection, propertyName, items, photoSources, paperSize });
  }

  const exportAvailablePhotos = (): Promise<void> =>
    exportPdf(`${KIND_LABELS[inspection.kind]} ${inspection.date} ${propertyName}`, createReport);

  /** Sets missingPhotoCount in place of sharing a report that silently lacks photos. */
  async function downloadPdf(): Promise<void> {
    setIsDownloading(true);
    for (const chunk of splitIntoChunks(photoIds, CONCURRENT_DOWNLOAD_COUNT)) {
      await Promise.allSettled(chunk.map((mediaId) => media.loadUri(mediaId)));
    }
    setIsDownloading(false);
    const missingIds = photoIds.filter((mediaId) => !media.getKnownUri(mediaId));
    if (missingIds.length > 0) setMissingPhotoCount(missingIds.length);
    else await exportAvailablePhotos();
  }

  return {
    isPreparing: isDownloading || isExporting,
    missingPhotoCount,
    downloadPdf,
    exportAvailablePhotos,
    dismissMissingPhotos: () => setMissingPhotoCount(0),
  };
}

export type InspectionPdf = ReturnType<typeof useInspectionPdf>;
