import { addPageRule } from '@/domain/reports/paper';
import type { Printing } from '@/lib/services/printing';

/** A page cannot make a PDF, so this hands over the HTML that Android would print. */
export const browserPrinting: Printing = {
  createPdf: async (report) =>
    URL.createObjectURL(new Blob([addPageRule(report)], { type: 'text/html' })),
};
