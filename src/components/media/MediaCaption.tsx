import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeAttachment } from '@/i18n/mediaText';
import type { MediaAssetWithUpload } from '@/services/mediaQueries';

import { Text } from '../common';
import { UploadStatus } from './UploadStatus';

export function MediaCaption({ asset }: { asset: MediaAssetWithUpload }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="secondary" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
        {asset.name}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={{ marginBottom: 6 }}>
        {describeAttachment(t, asset)}
      </Text>
      <UploadStatus asset={asset} />
    </>
  );
}
