import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { addPageRule, PAGE_MARGIN_PT, type Report } from '@/domain/reports/paper';

export interface Printing {
  /** Resolves to the URI of a temporary PDF file. */
  createPdf(report: Report): Promise<string>;
}

const MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

export const devicePrinting: Printing = {
  async createPdf(report) {
    // iOS takes margins as an option. Android reads `@page`, and scales text by the system's font size.
    const content =
      Platform.OS === 'ios'
        ? { html: report.html, margins: MARGINS }
        : { html: addPageRule(report), textZoom: 100 };
    const { widthPt: width, heightPt: height } = report.paperSize;
    return (await printToFileAsync({ ...content, width, height })).uri;
  },
};
