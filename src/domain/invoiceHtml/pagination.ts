// WebKit, which prints on iOS, does not repeat a table's header on each page. Each page therefore
// gets its own table. The sizes follow styles.ts and err towards a shorter page.
import type { DocumentLine, InvoiceDocument } from './document';

const PAGE_HEIGHT_PX = 840;
const LETTERHEAD_HEIGHT_PX = 170;
const RUNNING_HEADER_HEIGHT_PX = 30;
const TEXT_LINE_HEIGHT_PX = 17;
const ROW_PADDING_PX = 15;
const DESCRIPTION_COLUMN_COUNT = 46;
const ADDRESS_COLUMN_COUNT = 36;
const WIDE_CHARACTER_PATTERN = /[\u2e80-\ud7ff\uff00-\uff60]/g;

function estimateTextHeight(text: string, columnCount: number): number {
  const width = text.replace(WIDE_CHARACTER_PATTERN, '  ').length;
  return Math.ceil(width / columnCount) * TEXT_LINE_HEIGHT_PX;
}

export function paginateLines({ seller, customer, lines }: InvoiceDocument): DocumentLine[][] {
  let page: DocumentLine[] = [];
  const pages = [page];
  let usedHeight = [seller, customer]
    .flatMap((party) => [party.name, ...party.addressLines])
    .reduce(
      (sum, text) => sum + estimateTextHeight(text, ADDRESS_COLUMN_COUNT),
      LETTERHEAD_HEIGHT_PX,
    );
  for (const line of lines) {
    const rowHeight =
      ROW_PADDING_PX + estimateTextHeight(line.description, DESCRIPTION_COLUMN_COUNT);
    if (usedHeight + rowHeight > PAGE_HEIGHT_PX) {
      page = [];
      pages.push(page);
      usedHeight = RUNNING_HEADER_HEIGHT_PX;
    }
    page.push(line);
    usedHeight += rowHeight;
  }
  return pages;
}
