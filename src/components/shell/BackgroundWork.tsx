import { useAddressBookSync } from '@/hooks/useAddressBookSync';
import { useInvoiceDelivery } from '@/hooks/useInvoiceDelivery';
import { useMediaUploads } from '@/hooks/useMediaUploads';
import { useProfileLanguage } from '@/hooks/useProfileLanguage';
import { usePushMessages } from '@/hooks/usePushMessages';
import { useTaskReminders } from '@/hooks/useTaskReminders';

/** Runs the work that continues on every screen while a member is signed in. */
export function BackgroundWork(): null {
  useMediaUploads();
  useInvoiceDelivery();
  useTaskReminders();
  useAddressBookSync();
  usePushMessages();
  useProfileLanguage();
  return null;
}
