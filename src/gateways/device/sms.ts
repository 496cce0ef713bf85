import type { SmsGateway } from '../sms';

export const deviceSms: SmsGateway = {};
