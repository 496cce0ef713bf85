import type { DocumentLine, DocumentParty, InvoiceDocument, LabeledValue } from './document';
import { paginateLines } from './pagination';
import { buildStyleSheet, type DocumentColors } from './styles';

export type { InvoiceDocument, LabeledValue };

type Content = string | null | { markup: string } | Content[];

function serializeContent(content: Content): string {
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  if (typeof content !== 'string') return content?.markup ?? '';
  return content.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. */
function html(segments: TemplateStringsArray, ...values: Content[]): Content {
  return { markup: String.raw(segments, ...values.map(serializeContent)) };
}

function renderAddress({ addressLines }: DocumentParty): Content {
  return addressLines.map((line) => html`<p><bdi>${line}</bdi></p>`);
}

function renderDetail({ label, value }: LabeledValue): Content {
  return html`<h2>${label}</h2>
    <strong><bdi>${value}</bdi></strong>`;
}

function renderLetterhead(invoice: InvoiceDocument): Content {
  const { seller, customer, stamp } = invoice;
  return html`
    <header class="row">
      <div>
        <h1><bdi>${seller.name}</bdi></h1>
        ${renderAddress(seller)}
      </div>
      <div class="end">
        <h1>${invoice.title}</h1>
        <p><bdi>${invoice.number}</bdi></p>
      </div>
    </header>
    <section class="row details">
      <div class="fill">
        ${renderDetail({ label: invoice.customerLabel, value: customer.name })}
        ${renderAddress(customer)}
      </div>
      ${invoice.dates.map((date) => html`<div class="end">${renderDetail(date)}</div>`)}
      <div class="end balance">
        ${renderDetail(invoice.balance)}
        ${stamp && html`<p><span class="stamp">${stamp}</span></p>`}
      </div>
    </section>
  `;
}

function renderLine(line: DocumentLine): Content {
  const figures = [line.quantity, line.unitPrice, line.amount];
  return html`
    <tr>
      <td><bdi>${line.description}</bdi></td>
      ${figures.map((figure) => html`<td class="end"><bdi>${figure}</bdi></td>`)}
    </tr>
  `;
}

function renderPages(invoice: InvoiceDocument): Content {
  const { description, quantity, unitPrice, amount } = invoice.columnLabels;
  const runningHeader = html`
    <p class="running-header secondary">
      <bdi>${invoice.seller.name}</bdi> · <bdi>${invoice.number}</bdi>
    </p>
  `;
  return paginateLines(invoice).map(
    (lines, pageIndex) => html`
      ${pageIndex === 0 ? renderLetterhead(invoice) : runningHeader}
      <table class="lines">
        <thead>
          <tr>
            <th>${description}</th>
            ${[quantity, unitPrice, amount].map((label) => html`<th class="end">${label}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${lines.map(renderLine)}
        </tbody>
      </table>
    `,
  );
}

function renderTotal({ label, value, isEmphasized }: LabeledValue): Content {
  return html`
    <tr class="${isEmphasized ? 'emphasized' : 'secondary'}">
      <td>${label}</td>
      <td class="end"><bdi>${value}</bdi></td>
    </tr>
  `;
}

function renderSummary({ note, totals, link, closing }: InvoiceDocument): Content {
  const noteContent =
    note &&
    html`<h2>${note.label}</h2>
      <p dir="auto">${note.value}</p>`;
  const linkContent =
    link &&
    html`<aside>
      <strong>${link.label}</strong>
      <p><a dir="ltr" href="${link.value}">${link.value}</a></p>
    </aside>`;
  return html`
    <section class="summary">
      <div class="row">
        <div class="fill note">${noteContent}</div>
        <table class="totals">
          ${totals.map(renderTotal)}
        </table>
      </div>
      ${linkContent}
      <footer class="secondary">${closing}</footer>
    </section>
  `;
}

export function renderInvoiceHtml(invoice: InvoiceDocument, colors: DocumentColors): string {
  const styleElement = { markup: `<style>${buildStyleSheet(colors)}</style>` };
  return serializeContent(html`
    <!doctype html>
    <html lang="${invoice.language}" dir="${invoice.direction}">
      <head>
        <meta charset="utf-8" />
        <title>${invoice.title} ${invoice.number}</title>
        ${styleElement}
      </head>
      <body>
        ${renderPages(invoice)} ${renderSummary(invoice)}
      </body>
    </html>
  `);
}
