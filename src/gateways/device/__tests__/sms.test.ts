import { sendSMSAsync } from 'expo-sms';
import { Platform } from 'react-native';

import { deviceSms } from '../sms';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.contentUri = uri.replace('file://', 'content://provider');
    }
  },
}));

const draft = { phone: '+15125550142', body: 'Hi Maya' };

test.each([
  ['sent', 'sent'],
  ['cancelled', 'canceled'],
  ['unknown', 'handed_off'],
])('the native result %s becomes %s', async (result, expectedResult) => {
  sendSMSAsync.mockResolvedValue({ result });

  expect(await deviceSms.composeText(draft)).toBe(expectedResult);
});

test('an attachment is a content URI on Android and a file URL on iOS', async () => {
  sendSMSAsync.mockResolvedValue({ result: 'sent' });
  const attachment = { uri: 'file:///a.jpg', name: 'a.jpg', mimeType: 'image/jpeg', sizeBytes: 9 };

  await deviceSms.composeText({ ...draft, attachment });

  const uri = Platform.select({ android: 'content://provider/a.jpg', ios: 'file:///a.jpg' });
  expect(sendSMSAsync).toHaveBeenLastCalledWith('+15125550142', 'Hi Maya', {
    attachments: { uri, mimeType: 'image/jpeg', filename: 'a.jpg' },
  });
});

test('a native rejection becomes text_not_sent', async () => {
  sendSMSAsync.mockRejectedValue(new Error('No messaging application available'));

  await expect(deviceSms.composeText(draft)).rejects.toMatchObject({ code: 'text_not_sent' });
});
