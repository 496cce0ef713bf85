import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useAccount } from '@/hooks/useSession';
import { listContactMedia, type MediaAssetWithUpload } from '@/services/mediaQueries';

import { Button, Card, EmptyState, QueryView, SkeletonBlock } from '../common';
import { AttachMediaSheet } from './AttachMediaSheet';
import { MediaCaption } from './MediaCaption';
import { MediaThumbnail } from './MediaThumbnail';

const PAGE_SIZE = 20;

export function ContactMedia({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const sheet = useDisclosure();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const mediaQuery = useLocalQuery(
    ['contactMedia', contactId, limit],
    (db) => listContactMedia(db, contactId, limit + 1),
    { keepsPreviousData: true },
  );
  const attachAction = {
    label: t('contacts.attachMedia'),
    icon: 'attach-outline',
    isDisabled: isReadOnly,
    onPress: sheet.open,
  } as const;
  return (
    <>
      <QueryView query={mediaQuery} skeleton={<SkeletonBlock width="48%" height={200} />}>
        {(assets) =>
          assets.length === 0 ? (
            <EmptyState
              icon="images-outline"
              hue="violet"
              title={t('media.emptyTitle')}
              message={t('media.emptyMessage')}
              actions={[attachAction]}
            />
          ) : (
            <>
              <Button {...attachAction} variant="outline" />
              <MediaGrid assets={assets.slice(0, limit)} />
              {assets.length > limit && (
                <Button
                  variant="link"
                  label={t('media.showMore')}
                  onPress={() => setLimit(limit + PAGE_SIZE)}
                />
              )}
            </>
          )
        }
      </QueryView>
      <AttachMediaSheet contactId={contactId} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

function MediaGrid({ assets }: { assets: MediaAssetWithUpload[] }): ReactNode {
  return (
    <View style={styles.grid}>
      {assets.map((asset) => (
        <View key={asset.id} style={styles.cell}>
          <Card
            padding={0}
            gap={0}
            style={styles.card}
            onPress={() => router.push(`/media/${asset.id}`)}
          >
            <MediaThumbnail attachment={asset} iconSize={36} style={styles.thumbnail} />
            <View style={styles.caption}>
              <MediaCaption asset={asset} />
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: '50%', padding: 4 },
  card: { flexGrow: 1, overflow: 'hidden' },
  thumbnail: { aspectRatio: 3 / 2 },
  caption: { padding: 10 },
});
