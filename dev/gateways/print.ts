import axios from 'axios';

import { addPageStyle, PDF_MIME_TYPE, type PrintGateway } from '@/gateways/print';

import { getUrl } from '../urls';
import { createLocalFile } from './files';

/** Prints with Chromium on the stand-in server, and previews in a new tab. */
const browserPrint: PrintGateway = {
  async createPdf(fileName, html, layout) {
    const { data } = await axios.post<Blob>(
      `${getUrl('standIns')}/printer`,
      { html: addPageStyle(html, layout) },
      { responseType: 'blob' },
    );
    return createLocalFile(new File([data], fileName, { type: PDF_MIME_TYPE }));
  },
  previewPdf: async ({ uri }) => void open(uri, '_blank'),
};

/** For Jest. It describes a file without writing one. */
const inMemoryPrint: PrintGateway = {
  createPdf: async (name, html) => ({
    uri: `file:///cache/${name}`,
    name,
    mimeType: PDF_MIME_TYPE,
    sizeBytes: html.length,
  }),
  previewPdf: async () => undefined,
};

export const fakePrint = 'document' in globalThis ? browserPrint : inMemoryPrint;
