import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseTags } from '@/domain/contactForm';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/validation';
import { useAction } from '@/hooks/useAction';
import { useTags } from '@/hooks/useLists';
import { addContactTags, removeContactTags } from '@/services/contactSelection';

import { Button, Row, TextInput } from '../common';
import { Field } from '../form';
import { buildTextOptions, MultiChoiceInput } from '../lists/MultiChoiceField';

export interface SelectionFormProps {
  contactIds: string[];
  onSuccess(): void;
}

export function TagsForm({ contactIds, onSuccess }: SelectionFormProps): ReactNode {
  const { t } = useTranslation();
  const existingTags = useTags();
  const [chosenTags, setChosenTags] = useState<string[]>([]);
  const [typedText, setTypedText] = useState('');
  const tags = [...chosenTags, ...parseTags(typedText)];
  const actionOptions = { successMessage: t('selection.tagsUpdated'), onSuccess };
  const addTags = useAction(addContactTags, actionOptions);
  const removeTags = useAction(removeContactTags, actionOptions);
  return (
    <>
      {existingTags.length > 0 && (
        <MultiChoiceInput
          label={t('contactFields.tags')}
          options={buildTextOptions(existingTags)}
          value={chosenTags}
          onChange={setChosenTags}
        />
      )}
      <Field label={t('selection.newTags')} hint={t('contacts.tagsHint')}>
        <TextInput
          aria-label={t('selection.newTags')}
          value={typedText}
          onChangeText={setTypedText}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          autoCapitalize="none"
        />
      </Field>
      <Row gap={8}>
        <Button
          fill
          variant="outline"
          label={t('selection.removeTags')}
          isDisabled={tags.length === 0}
          isLoading={removeTags.isPending}
          onPress={() => removeTags.run({ contactIds, tags })}
        />
        <Button
          fill
          label={t('selection.addTags')}
          isDisabled={tags.length === 0}
          isLoading={addTags.isPending}
          onPress={() => addTags.run({ contactIds, tags })}
        />
      </Row>
    </>
  );
}
