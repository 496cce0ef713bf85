export function ContactTasks(_props: { contactId: string }): null {
  return null;
}
