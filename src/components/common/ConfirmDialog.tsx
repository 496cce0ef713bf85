import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';

import { RADII } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import { Button } from './Button';
import { Card } from './Card';
import { Column } from './layout';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
  children?: ReactNode;
  onConfirm(): void;
  /** Called on cancel, and before `onConfirm`. */
  onClose(): void;
}

/** Confirms a destructive action. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function handleConfirm(): void {
    props.onClose();
    props.onConfirm();
  }

  if (!props.isOpen) return null;
  return (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={props.onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Card padding={20} gap={16} style={styles.dialog}>
            <Column gap={8}>
              <Text role="heading" variant="heading">
                {props.title}
              </Text>
              <Text color="textSecondary">{props.message}</Text>
            </Column>
            {props.children}
            <Column gap={8}>
              <Button
                variant="danger"
                label={props.confirmLabel}
                isDisabled={props.isConfirmDisabled}
                onPress={handleConfirm}
              />
              <Button
                variant="outline"
                label={props.cancelLabel ?? t('common.cancel')}
                onPress={props.onClose}
              />
            </Column>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  dialog: { width: '100%', maxWidth: 360, borderRadius: RADII.sheet },
}));
