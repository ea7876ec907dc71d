import type { Sharing } from '@/lib/services/sharing';

function downloadBlob(blob: Blob, name: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  // browserPrinting gives HTML in place of a PDF.
  link.download = blob.type === 'text/html' ? `${name}.html` : name;
  link.click();
}

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`Download failed with status=${response.status}`);
  return response.blob();
}

/** Downloads the file in place of opening a share sheet. */
export const browserSharing: Sharing = {
  shareContent: async (content, { name, mimeType }) =>
    downloadBlob(new Blob([content as BlobPart], { type: mimeType }), name),
  shareFile: async (uri, { name }) => downloadBlob(await fetchBlob(uri), name),
  shareDownload: async (url, headers, { name }) =>
    downloadBlob(await fetchBlob(url, headers), name),
  async streamToFile(writeContent, { name, mimeType }) {
    const chunks: BlobPart[] = [];
    return {
      result: await writeContent((chunk) => chunks.push(chunk as BlobPart)),
      shareFile: async () => downloadBlob(new Blob(chunks, { type: mimeType }), name),
    };
  },
  removeFiles: () => undefined,
};
