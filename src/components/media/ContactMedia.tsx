export function ContactMedia(_props: { contactId: string }): null {
  return null;
}
