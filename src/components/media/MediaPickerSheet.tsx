import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '@/domain/media';
import type { LocalFile } from '@/gateways/files';
import { useAction } from '@/hooks/useAction';
import { renameCapturedFile } from '@/i18n/mediaText';
import { storeMediaFile } from '@/services/mediaFiles';
import { type MediaSource, pickMediaFile, requireSourcePermissions } from '@/services/mediaSources';

import { Sheet, SkeletonRows } from '../common';
import { LinkForm } from './LinkForm';
import { MediaSourceGrid } from './MediaSourceGrid';
import { MEDIA_ICONS } from './MediaThumbnail';
import { VoiceRecorderSheet } from './VoiceRecorderSheet';

interface MediaPickerSheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Receives a draft whose file is already in durable storage. */
  onPick(attachment: Attachment): void;
}

export function MediaPickerSheet({ isOpen, onClose, onPick }: MediaPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [sheetSource, setSheetSource] = useState<'voice' | 'link' | null>(null);

  function finishPicking(attachment: Attachment): void {
    setSheetSource(null);
    onClose();
    onPick(attachment);
  }

  const storeFile = useAction(storeMediaFile, { onSuccess: finishPicking });
  const openSource = useAction(async ({ gateways }, source: MediaSource) => {
    await requireSourcePermissions(gateways, source);
    if (source === 'voice' || source === 'link') {
      onClose();
      setSheetSource(source);
    } else {
      const file = await pickMediaFile(gateways, source);
      if (file) storeFile.run(source === 'file' ? file : renameCapturedFile(t, file));
    }
  });

  function finishRecording(file: LocalFile | null): void {
    setSheetSource(null);
    if (file) storeFile.run(renameCapturedFile(t, file));
  }

  return (
    <>
      <Sheet
        title={t('contacts.attachMedia')}
        icon="attach-outline"
        hue="violet"
        isOpen={isOpen}
        onClose={onClose}
      >
        {storeFile.isPending ? (
          <SkeletonRows rowCount={2} />
        ) : (
          <MediaSourceGrid onSelect={openSource.run} />
        )}
      </Sheet>
      <Sheet
        {...MEDIA_ICONS.url}
        title={t('mediaSources.link')}
        isOpen={sheetSource === 'link'}
        onClose={() => setSheetSource(null)}
      >
        <LinkForm onSubmit={finishPicking} />
      </Sheet>
      {sheetSource === 'voice' && <VoiceRecorderSheet onFinish={finishRecording} />}
    </>
  );
}
