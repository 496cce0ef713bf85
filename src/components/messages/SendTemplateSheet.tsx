export function SendTemplateSheet(_props: {
  contactId: string;
  isOpen: boolean;
  onClose(): void;
}): null {
  return null;
}
