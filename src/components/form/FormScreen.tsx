import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useSession';

import { Button, ConfirmDialog, Header, Screen, ScreenScroll } from '../common';

interface FormScreenProps {
  title: string;
  saveLabel?: string;
  isDirty: boolean;
  isSaving: boolean;
  headerActions?: ReactNode;
  /** Rendered in the footer above the save button, such as a running total. */
  footerContent?: ReactNode;
  children: ReactNode;
  onSave(): void;
}

/** A scrolling form with a fixed save button. Leaving it with edits asks for confirmation. */
export function FormScreen({
  title,
  saveLabel,
  isDirty,
  isSaving,
  headerActions,
  footerContent,
  children,
  onSave,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const footer = (
    <>
      {footerContent}
      <Button
        label={saveLabel ?? t('common.save')}
        isLoading={isSaving}
        isDisabled={isReadOnly}
        onPress={onSave}
      />
    </>
  );
  return (
    <Screen header={<Header title={title} actions={headerActions} />} footer={footer}>
      <ScreenScroll>{children}</ScreenScroll>
      <DiscardGuard isEnabled={isDirty && !isSaving} />
    </Screen>
  );
}

export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmDialog
        isOpen
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
