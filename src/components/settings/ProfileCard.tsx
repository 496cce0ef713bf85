import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMemberName } from '@/domain/names';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAccount } from '@/hooks/useSession';

import { Avatar, Card, Column, IconButton, Pill, Row, Sheet, Text } from '../common';
import { MemberNameForm } from './MemberNameForm';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { member, organization } = useAccount();
  const sheet = useDisclosure();
  return (
    <Card padding={12}>
      <Row gap={12}>
        <Avatar recordId={member.id} name={getMemberName(member)} size={56} isSolid />
        <Column fill>
          <Text variant="heading" numberOfLines={2}>
            {getMemberName(member)}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {organization.name}
          </Text>

          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {member.email}
          </Text>
          <Row style={{ marginTop: 4 }}>
            <Pill hue="blue" label={t(`roles.${member.role}`)} />
          </Row>
        </Column>
        <IconButton
          icon="create-outline"
          hue="blue"
          label={t('settings.editName')}
          onPress={sheet.open}
        />
      </Row>
      <Sheet
        title={t('settings.editName')}
        icon="person-outline"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <MemberNameForm submitLabel={t('common.save')} onSaved={sheet.close} />
      </Sheet>
    </Card>
  );
}
