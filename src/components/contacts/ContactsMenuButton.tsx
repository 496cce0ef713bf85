export function ContactsMenuButton(): null {
  return null;
}
