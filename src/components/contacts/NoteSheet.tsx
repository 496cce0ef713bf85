import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LONG_TEXT_LENGTH } from '@/domain/validation';
import { useAction } from '@/hooks/useAction';
import { addNote } from '@/services/activities';

import { Button, Sheet, TextInput } from '../common';

interface NoteSheetProps {
  contactId: string;
  isOpen: boolean;
  onClose(): void;
}

/** The draft is retained if the sheet is closed without saving. */
export function NoteSheet({ contactId, isOpen, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  const note = draft.trim();
  const saveNote = useAction(addNote, {
    successMessage: t('contacts.noteSaved'),
    onSuccess() {
      setDraft('');
      onClose();
    },
  });
  return (
    <Sheet
      title={t('contacts.addNote')}
      icon="document-text-outline"
      hue="amber"
      isOpen={isOpen}
      onClose={onClose}
    >
      <TextInput
        aria-label={t('contacts.note')}
        placeholder={t('contacts.notePlaceholder')}
        // A sheet renders through a portal, which delays a controlled value and moves the caret.
        defaultValue={draft}
        onChangeText={setDraft}
        maxLength={MAX_LONG_TEXT_LENGTH}
        multiline
      />
      <Button
        label={t('contacts.saveNote')}
        isDisabled={note === ''}
        onPress={() => saveNote.run({ contactId, note })}
      />
    </Sheet>
  );
}
