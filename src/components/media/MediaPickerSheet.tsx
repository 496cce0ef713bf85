import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '@/domain/media';
import { useAction } from '@/hooks/useAction';
import { renameCapturedFile } from '@/i18n/mediaText';
import { storeMediaFile } from '@/services/mediaFiles';
import { type MediaSource, pickMediaFile, requireSourcePermissions } from '@/services/mediaSources';

import { Sheet, SkeletonRows } from '../common';
import { LinkForm } from './LinkForm';
import { MediaSourceGrid } from './MediaSourceGrid';
import { VoiceRecorder } from './VoiceRecorder';

interface MediaPickerProps {
  /** Receives a draft whose file is already in durable storage. */
  onPick(attachment: Attachment): void;
}

export function MediaPickerSheet({
  isOpen,
  onClose,
  onPick,
}: MediaPickerProps & { isOpen: boolean; onClose(): void }): ReactNode {
  const { t } = useTranslation();

  function handlePick(attachment: Attachment): void {
    onClose();
    onPick(attachment);
  }

  return (
    <Sheet
      title={t('contacts.attachMedia')}
      icon="attach-outline"
      hue="violet"
      isOpen={isOpen}
      onClose={onClose}
    >
      <MediaPicker onPick={handlePick} />
    </Sheet>
  );
}

function MediaPicker({ onPick }: MediaPickerProps): ReactNode {
  const { t } = useTranslation();
  const [inlineSource, setInlineSource] = useState<'voice' | 'link' | null>(null);
  const storeFile = useAction(storeMediaFile, { onSuccess: (draft) => onPick(draft) });
  const openSource = useAction(async ({ gateways }, source: MediaSource) => {
    await requireSourcePermissions(gateways, source);
    if (source === 'voice' || source === 'link') return setInlineSource(source);
    const file = await pickMediaFile(gateways, source);
    if (file) storeFile.run(source === 'file' ? file : renameCapturedFile(t, file));
  });

  if (storeFile.isPending) return <SkeletonRows rowCount={2} />;
  if (inlineSource === 'link') return <LinkForm onSubmit={onPick} />;
  if (inlineSource === 'voice') {
    return <VoiceRecorder onRecord={(file) => storeFile.run(renameCapturedFile(t, file))} />;
  }
  return <MediaSourceGrid onSelect={openSource.run} />;
}
