export function AttachMediaSheet(_props: {
  contactId: string;
  isOpen: boolean;
  onClose(): void;
}): null {
  return null;
}
