import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeSegments, mergeText, type MergeValues } from '@/domain/mergeFields';
import { isSentAsLink, mergeMessage, type Message } from '@/domain/messages';
import { type ColorName, RADII } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import { Card, Divider, Icon, Row, Text } from '../common';
import { SegmentCount } from './SegmentCount';

interface MessagePreviewProps {
  template: Message;
  values: MergeValues;
  recipient: string;
}

/** Shows a template as one recipient gets it, with the merged values in bold. */
export function MessagePreview({ template, values, recipient }: MessagePreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <Text variant="secondary" weight="semibold" color="textSecondary">
        {t('messages.toRecipient', { recipient })}
      </Text>
      {template.channel === 'email' ? (
        <>
          <Text variant="heading" hasOwnDirection>
            {mergeText(template.subject ?? '', values)}
          </Text>
          <Divider />
          <MessageBody template={template} values={values} color="textPrimary" />
        </>
      ) : (
        <>
          <View style={styles.bubble}>
            <MessageBody template={template} values={values} color="onFill" />
          </View>
          <SegmentCount message={mergeMessage(template, values)} />
        </>
      )}
    </Card>
  );
}

function MessageBody({
  template,
  values,
  color,
}: Omit<MessagePreviewProps, 'recipient'> & { color: ColorName }): ReactNode {
  const { t } = useTranslation();
  const { attachment, body } = template;
  const isLink = isSentAsLink(template);
  return (
    <>
      <Text color={color}>
        {mergeSegments(body, values).map(({ text, field }, index) =>
          field ? (
            <Text key={index} weight="heavy" color={color}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
      {attachment && (
        <Row gap={6}>
          <Icon name={isLink || attachment.url ? 'link' : 'attach'} size={18} color={color} />
          <Text variant="secondary" weight="semibold" color={color} numberOfLines={2}>
            {isLink
              ? t('messages.linkTo', { name: attachment.name })
              : (attachment.url ?? attachment.name)}
          </Text>
        </Row>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '90%',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.tabBar,
    borderBottomEndRadius: 4,
    backgroundColor: colors.primary,
  },
}));
