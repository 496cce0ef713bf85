import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Attachment, MAX_MEDIA_BYTES } from '@/domain/media';
import { showToast } from '@/hooks/toast';
import { useDisclosure } from '@/hooks/useDisclosure';
import { describeAttachment } from '@/i18n/mediaText';

import { Button, IconButton, ListRow, RowGroup, Sheet } from '../common';
import { type ControlProps, Field, type FieldProps, useField } from '../form';
import { MediaPickerSheet } from './MediaPickerSheet';
import { MediaThumbnail } from './MediaThumbnail';
import { MediaViewer } from './MediaViewer';

interface AttachmentInputProps extends FieldProps {
  value: Attachment | null;
  onChange(value: Attachment | null): void;
}

/** Picks, captures or removes one attachment. Save its value with `addMediaAsset`. */
function AttachmentInput({ value, onChange, ...fieldProps }: AttachmentInputProps): ReactNode {
  const { t } = useTranslation();
  const picker = useDisclosure();

  function handlePick(attachment: Attachment): void {
    if (attachment.sizeBytes > MAX_MEDIA_BYTES) showToast('error', t('errors.media_too_large'));
    else onChange(attachment);
  }

  return (
    <Field {...fieldProps}>
      {value ? (
        <AttachmentRow attachment={value} onRemove={() => onChange(null)} />
      ) : (
        <Button
          variant="outline"
          icon="attach-outline"
          label={t('media.addAttachment')}
          onPress={picker.open}
        />
      )}
      <MediaPickerSheet isOpen={picker.isOpen} onClose={picker.close} onPick={handlePick} />
    </Field>
  );
}

export function AttachmentField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: ControlProps<Values> & FieldProps): ReactNode {
  const { value, error, onChange } = useField({ control, name });
  return <AttachmentInput error={error} {...inputProps} value={value} onChange={onChange} />;
}

/** A thumbnail, name and size. A press opens the preview. */
function AttachmentRow({
  attachment,
  onRemove,
}: {
  attachment: Attachment;
  onRemove?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const preview = useDisclosure();
  return (
    <>
      <RowGroup>
        <ListRow
          title={attachment.name}
          detail={describeAttachment(t, attachment)}
          leading={<MediaThumbnail attachment={attachment} />}
          trailing={
            onRemove && (
              <IconButton icon="close" label={t('media.removeAttachment')} onPress={onRemove} />
            )
          }
          onPress={preview.open}
        />
      </RowGroup>
      <Sheet title={attachment.name} isOpen={preview.isOpen} onClose={preview.close}>
        <MediaViewer attachment={attachment} />
      </Sheet>
    </>
  );
}
