import type { LocalFile } from './files';

export const PDF_MIME_TYPE = 'application/pdf';

/** Sizes in points. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PrintGateway {
  /** Renders `html` to a PDF in the cache directory. */
  createPdf(fileName: string, html: string, layout: PageLayout): Promise<LocalFile>;
  previewPdf(file: LocalFile): Promise<void>;
}

/** Chromium, which prints on Android, reads the page layout from CSS. */
export function addPageStyle(html: string, { width, height, margin }: PageLayout): string {
  const pageRule = `@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }`;
  return html.replace('</head>', `<style>${pageRule}</style></head>`);
}
