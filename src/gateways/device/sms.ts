import { File } from 'expo-file-system';
import { isAvailableAsync, sendSMSAsync, type SMSAttachment } from 'expo-sms';
import { Platform } from 'react-native';

import { AppError } from '@/domain/errors';

import type { LocalFile } from '../files';
import type { SmsGateway } from '../sms';

const COMPOSER_RESULTS = { sent: 'sent', cancelled: 'canceled', unknown: 'handed_off' } as const;

function buildAttachment({ uri, mimeType, name }: LocalFile): SMSAttachment {
  // Android grants another app access to a content URI only.
  const sharedUri = Platform.OS === 'android' ? new File(uri).contentUri : uri;
  return { uri: sharedUri, mimeType, filename: name };
}

export const deviceSms: SmsGateway = {
  isAvailable: isAvailableAsync,

  async composeText({ phone, body, attachment }) {
    try {
      const options = attachment && { attachments: buildAttachment(attachment) };
      const { result } = await sendSMSAsync(phone, body, options);
      return COMPOSER_RESULTS[result];
    } catch (error) {
      throw new AppError('text_not_sent', `sendSMSAsync rejected with ${String(error)}`);
    }
  },
};
