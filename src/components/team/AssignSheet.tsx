export function AssignSheet(_props: {
  contactIds: string[];
  isOpen: boolean;
  onClose(): void;
}): null {
  return null;
}
