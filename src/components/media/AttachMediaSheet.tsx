import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { attachContactMedia } from '@/services/media';

import { MediaPickerSheet } from './MediaPickerSheet';

interface AttachMediaSheetProps {
  contactId: string;
  isOpen: boolean;
  onClose(): void;
}

export function AttachMediaSheet({ contactId, ...sheetProps }: AttachMediaSheetProps): ReactNode {
  const { t } = useTranslation();
  const attachMedia = useAction(attachContactMedia, { successMessage: t('media.attached') });
  return (
    <MediaPickerSheet
      {...sheetProps}
      onPick={(attachment) => attachMedia.run({ contactId, attachment })}
    />
  );
}
