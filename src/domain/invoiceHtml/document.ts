export interface LabeledValue {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export interface DocumentLine {
  description: string;
  quantity: string;
  unitPrice: string;
  amount: string;
}

export interface DocumentParty {
  name: string;
  addressLines: string[];
}

/** The translated and formatted content of a printed invoice, as plain text. */
export interface InvoiceDocument {
  language: string;
  direction: 'ltr' | 'rtl';
  title: string;
  number: string;
  /** A status that the customer must notice: paid or void. */
  stamp: string | null;
  seller: DocumentParty;
  customerLabel: string;
  customer: DocumentParty;
  dates: LabeledValue[];
  balance: LabeledValue;
  columnLabels: DocumentLine;
  lines: DocumentLine[];
  totals: LabeledValue[];
  note: LabeledValue | null;
  link: LabeledValue | null;
  closing: string;
}
