import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Activity, Contact } from '@/db/schema';
import { buildMergeValues, mergeSegments } from '@/domain/mergeFields';
import { useAccount } from '@/hooks/useSession';
import type { Hue } from '@/theme/tokens';

import { Card, type IconName, IconTile, Row, Text } from '../common';
import { Timeline } from '../detail/Timeline';

interface ContactBriefingProps {
  contact: Contact;
  script: string;
  history: Activity[];
}

/** What a rep reads before a call: the merged script, the contact's notes and recent history. */
export function ContactBriefing({ contact, script, history }: ContactBriefingProps): ReactNode {
  const { t } = useTranslation();
  const segments = mergeSegments(script, buildMergeValues(contact, useAccount()));
  return (
    <>
      {script !== '' && (
        <TextCard title={t('dialer.script')} icon="reader-outline" hue="blue">
          {segments.map(({ text, field }, index) =>
            field ? (
              <Text key={index} weight="semibold">
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </TextCard>
      )}
      {contact.notes !== '' && (
        <TextCard title={t('contactFields.notes')} icon="document-text-outline" hue="amber">
          {contact.notes}
        </TextCard>
      )}
      {history.length > 0 ? (
        <Timeline activities={history} />
      ) : (
        <Text variant="secondary" color="textMuted" align="center">
          {t('dialer.noHistory')}
        </Text>
      )}
    </>
  );
}

function TextCard({
  title,
  icon,
  hue,
  children,
}: {
  title: string;
  icon: IconName;
  hue: Hue;
  children: ReactNode;
}): ReactNode {
  return (
    <Card gap={8}>
      <Row gap={8}>
        <IconTile icon={icon} hue={hue} size={28} />
        <Text weight="semibold">{title}</Text>
      </Row>
      <Text color="textSecondary">{children}</Text>
    </Card>
  );
}
