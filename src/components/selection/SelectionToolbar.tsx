import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ContactList } from '@/db/schema';
import { STAGES } from '@/domain/contacts';
import { useAction } from '@/hooks/useAction';
import type { ContactSelection } from '@/hooks/useContactSelection';
import { useAccount } from '@/hooks/useSession';
import { removeContactsFromList, setContactsStage } from '@/services/contactSelection';

import {
  ConfirmDialog,
  IconTile,
  OptionSheet,
  Row,
  Sheet,
  type SheetProps,
  Text,
  Touchable,
} from '../common';
import { AddToListForm } from './AddToListForm';
import { TagsForm } from './TagsForm';
import { AssignSheet } from '../team/AssignSheet';

const ACTION_ICONS = {
  tag: { icon: 'pricetag-outline', hue: 'amber' },
  stage: { icon: 'flag-outline', hue: 'violet' },
  list: { icon: 'albums-outline', hue: 'blue' },
  assign: { icon: 'person-add-outline', hue: 'green' },
  remove: { icon: 'remove-circle-outline', hue: 'red' },
} as const;

type ActionName = keyof typeof ACTION_ICONS;

interface SelectionToolbarProps {
  selection: ContactSelection;
  /** The list being shown. Contacts can be removed from a static one. */
  list?: ContactList | null;
}

export function SelectionToolbar({ selection, list }: SelectionToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { isManager, isReadOnly } = useAccount();
  const [openAction, setOpenAction] = useState<ActionName | null>(null);
  const contactIds = [...(selection.selectedIds ?? [])];
  const count = contactIds.length;
  const onSuccess = selection.endSelection;
  const setStage = useAction(setContactsStage, {
    successMessage: t('selection.stageChanged'),
    onSuccess,
  });
  const removeFromList = useAction(removeContactsFromList, {
    successMessage: t('selection.removedFromList'),
    onSuccess,
  });
  const actionNames: ActionName[] = ['tag', 'stage', 'list'];
  if (isManager) actionNames.push('assign');
  if (list?.kind === 'static') actionNames.push('remove');

  function getOverlayProps(name: ActionName): Pick<SheetProps, 'isOpen' | 'onClose'> {
    return { isOpen: openAction === name, onClose: () => setOpenAction(null) };
  }

  function getSheetProps(name: 'tag' | 'stage' | 'list'): SheetProps {
    const titles = {
      title: t(`selectionTitles.${name}`),
      subtitle: t('contacts.count', { count }),
    };
    return { ...titles, ...ACTION_ICONS[name], ...getOverlayProps(name) };
  }

  return (
    <Row align="flex-start" style={styles.toolbar}>
      {actionNames.map((name) => (
        <Touchable
          key={name}
          disabled={count === 0 || isReadOnly}
          style={styles.action}
          onPress={() => setOpenAction(name)}
        >
          <IconTile {...ACTION_ICONS[name]} />
          <Text variant="caption" weight="semibold" align="center" maxFontSizeMultiplier={1.2}>
            {t(`selectionActions.${name}`)}
          </Text>
        </Touchable>
      ))}
      <Sheet {...getSheetProps('tag')}>
        <TagsForm contactIds={contactIds} onSuccess={onSuccess} />
      </Sheet>
      <OptionSheet
        {...getSheetProps('stage')}
        options={STAGES.map((value) => ({
          value,
          label: t(`stages.${value}`),
          detail: t(`stageDescriptions.${value}`),
        }))}
        value={null}
        onChange={(stage) => setStage.run({ contactIds, stage })}
      />
      <Sheet {...getSheetProps('list')}>
        <AddToListForm contactIds={contactIds} onSuccess={onSuccess} />
      </Sheet>
      <AssignSheet {...getOverlayProps('assign')} contactIds={contactIds} onAssigned={onSuccess} />
      {list && (
        <ConfirmDialog
          {...getOverlayProps('remove')}
          title={t('selection.removeTitle', { count, name: list.name })}
          message={t('selection.removeMessage')}
          confirmLabel={t('selection.removeFromList')}
          onConfirm={() => removeFromList.run({ contactIds, list })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginHorizontal: -8, paddingBottom: 4 },
  action: { flex: 1, alignItems: 'center', gap: 4 },
});
