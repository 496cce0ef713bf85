import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { type Attachment, buildUrlDraft, parseWebUrl } from '@/domain/media';
import { shortTextSchema } from '@/domain/validation';
import { useSession } from '@/hooks/useSession';

import { Button } from '../common';
import { TextField } from '../form';

const linkSchema = z.object({
  url: z.pipe(z.pipe(z.string(), z.transform(parseWebUrl)), z.string('validation.webUrl')),
  title: shortTextSchema,
});

export function LinkForm({ onSubmit }: { onSubmit(attachment: Attachment): void }): ReactNode {
  const { t } = useTranslation();
  const { createId } = useSession();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(linkSchema),
    defaultValues: { url: '', title: '' },
  });
  const submitLink = handleSubmit(({ url, title }) =>
    onSubmit(buildUrlDraft(createId(), url, title)),
  );
  return (
    <>
      <TextField
        control={control}
        name="url"
        label={t('media.webAddress')}
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submitLink()}
      />
      <TextField control={control} name="title" label={t('media.linkTitle')} />
      <Button label={t('media.attachLink')} onPress={submitLink} />
    </>
  );
}
