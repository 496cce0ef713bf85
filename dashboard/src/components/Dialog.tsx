import { Dialog as RadixDialog } from 'radix-ui';
import { type ReactNode, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoClose } from 'react-icons/io5';

import { Button, IconButton } from './Button';
import { ErrorNotice } from './states';

interface DialogProps {
  title: string;
  description?: string;
  variant?: 'modal' | 'side-panel';
  children?: ReactNode;
  /** Takes the focus on close. Needed if the opener unmounts, as a menu item does. */
  returnFocusRef?: RefObject<HTMLElement | null>;
  onClose(): void;
}

/** Open while mounted. */
export function Dialog({
  title,
  description,
  variant = 'modal',
  children,
  returnFocusRef,
  onClose,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const [openerElement] = useState(() => document.activeElement as HTMLElement | null);
  return (
    <RadixDialog.Root open onOpenChange={onClose}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className="backdrop" />
        <RadixDialog.Content
          className={`${variant} stack`}
          onCloseAutoFocus={() => (returnFocusRef?.current ?? openerElement)?.focus()}
        >
          <div className="dialog-header">
            <RadixDialog.Title>{title}</RadixDialog.Title>
            <RadixDialog.Description>{description}</RadixDialog.Description>
          </div>
          {children}
          <div className="dialog-close">
            <IconButton icon={IoClose} label={t('common.close')} onClick={onClose} />
          </div>
        </RadixDialog.Content>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}

interface FormDialogProps extends DialogProps {
  submitLabel: string;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  mutation?: { error: unknown; isPending: boolean };
  onSubmit(): void;
}

/** Stays open, with its input, if the mutation fails. */
export function FormDialog({
  submitLabel,
  isDestructive,
  isSubmitDisabled,
  mutation,
  onSubmit,
  children,
  ...dialogProps
}: FormDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      <form
        className="stack"
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          onSubmit();
        }}
      >
        {children}
        <ErrorNotice error={mutation?.error} />
        <div className="row end">
          <Button onClick={dialogProps.onClose}>{t('common.cancel')}</Button>
          <Button
            type="submit"
            variant={isDestructive ? 'danger' : 'primary'}
            disabled={isSubmitDisabled || mutation?.isPending}
          >
            {submitLabel}
          </Button>
        </div>
      </form>
    </Dialog>
  );
}
