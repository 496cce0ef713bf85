export function ContactInvoices(_props: { contactId: string }): null {
  return null;
}
