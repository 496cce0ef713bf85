import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Contact } from '@/db/schema';
import { getMinuteOfDay } from '@/domain/callingHours';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/hooks/useSession';

import { Avatar, Column, HeaderPill, Row, Text } from '../common';

// Below this height, in points at normal text size, the avatar would crowd out the script.
const MIN_AVATAR_SCREEN_HEIGHT = 740;
const SUNRISE_MINUTE = 6 * 60;
const SUNSET_MINUTE = 19 * 60;

export function DialerContactCard({
  contact,
  phone,
}: {
  contact: Contact;
  phone: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatContactName, formatPhone } = useFormat();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_AVATAR_SCREEN_HEIGHT;
  const name = formatContactName(contact);
  return (
    <Column align="center" gap={12} style={{ paddingVertical: isCompact ? 0 : 8 }}>
      {!isCompact && <Avatar recordId={contact.id} name={name} size={76} isSolid />}
      <Column gap={4} aria-live="polite" style={{ alignSelf: 'stretch' }}>
        <Text
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          color="onHeader"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {name}
        </Text>
        <Row justify="center">
          {contact.company ? (
            <Text color="onHeaderSecondary" numberOfLines={1}>
              {contact.company}
            </Text>
          ) : null}
          <Text color="onHeaderSecondary" style={{ flexShrink: 0 }} maxFontSizeMultiplier={1.5}>
            {contact.company ? ` · ${formatPhone(phone)}` : formatPhone(phone)}
          </Text>
        </Row>
      </Column>
      <Row gap={4} wrap justify="center">
        <HeaderPill label={t(`stages.${contact.stage}`)} />
        <LocalTimePill timeZone={contact.timeZones[0]} />
      </Row>
    </Column>
  );
}

function LocalTimePill({ timeZone: contactTimeZone }: { timeZone?: string }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { organization } = useAccount();
  const now = useCurrentTime();
  const timeZone = contactTimeZone ?? organization.timeZone;
  const minute = getMinuteOfDay(now, timeZone);
  return (
    <HeaderPill
      icon={minute >= SUNRISE_MINUTE && minute < SUNSET_MINUTE ? 'sunny-outline' : 'moon-outline'}
      label={t(contactTimeZone ? 'dialer.theirTime' : 'dialer.companyTime', {
        time: formatTime(now, timeZone),
      })}
    />
  );
}
