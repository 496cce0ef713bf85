import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UploadState } from '@/domain/media';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useUploadRatio } from '@/hooks/useMediaUploads';
import { translateErrorCode } from '@/i18n/messages';
import { getUploadState, type MediaAssetWithUpload } from '@/services/mediaQueries';
import { retryMediaUpload } from '@/services/mediaUploads';
import type { Hue } from '@/theme/tokens';

import { Button, Column, Notice, Pill, ProgressBar, Row, Text } from '../common';

const STATE_HUES: Record<UploadState, Hue> = { pending: 'amber', uploaded: 'green', failed: 'red' };

export function UploadStatus({ asset }: { asset: MediaAssetWithUpload }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const ratio = useUploadRatio(asset.id);
  const state = getUploadState(asset);
  if (state === 'pending' && ratio !== null) {
    return (
      <Column>
        <Text variant="caption" weight="semibold" color="primaryText" isNumeric>
          {t('media.uploading', { percent: formatPercent(ratio) })}
        </Text>
        <ProgressBar label={t('media.uploadProgress')} value={ratio} total={1} />
      </Column>
    );
  }
  return (
    <Row>
      {asset.type === 'url' ? (
        <Pill hue="cyan" label={t('mediaTypes.url')} />
      ) : (
        <Pill hue={STATE_HUES[state]} label={t(`uploadStates.${state}`)} />
      )}
    </Row>
  );
}

/** The reason for a refused upload, with Retry. Renders nothing for any other asset. */
export function UploadFailureNotice({ asset }: { asset: MediaAssetWithUpload }): ReactNode {
  const { t } = useTranslation();
  const retryUpload = useAction(retryMediaUpload);
  const errorCode = asset.upload?.errorCode;
  if (!errorCode) return null;
  return (
    <Notice
      tone="error"
      title={errorCode === 'media_missing' ? undefined : t('media.notUploaded')}
      message={translateErrorCode(t, errorCode)}
    >
      {errorCode !== 'media_too_large' && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('media.retryUpload')}
          onPress={() => retryUpload.run(asset.id)}
        />
      )}
    </Notice>
  );
}
