import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useFinishedCall } from '@/hooks/useFinishedCall';
import { useAccount } from '@/hooks/useSession';
import { discardPendingCall } from '@/services/calls';
import { setCampaignPaused } from '@/services/campaigns';
import { type DialerView, skipContact } from '@/services/dialer';
import { cancelCountdown, showOutcomeSheet } from '@/stores/call';

import { Button, IconButton, Row } from '../common';
import { CountdownButton } from './CountdownButton';

const SECONDARY_BUTTON_WIDTH = 122;
const MIN_SKIP_LABEL_SCREEN_WIDTH = 360;

interface CallControlsProps {
  view: DialerView;
  /** Suspends the countdown, which restarts afterwards. */
  isSending: boolean;
  onCall(): void;
}

/** The dialer's bottom row. Its main action stays at the end, under the thumb, in every state. */
export function CallControls({ view, isSending, onCall }: CallControlsProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const skip = useAction(skipContact);
  const setPaused = useAction(setCampaignPaused);
  const discardCall = useAction(discardPendingCall);
  const { campaign, contact, pendingCall } = view;
  const campaignId = campaign.id;
  const finishedCall = useFinishedCall(campaignId);
  // Until it is read again after an outcome, `view` still holds the previous contact.
  const isDisabled =
    isReadOnly || (finishedCall !== null && finishedCall.contactId === contact?.id);

  function changeStatus(isPaused: boolean): void {
    cancelCountdown();
    setPaused.run({ campaignId, isPaused });
  }

  if (pendingCall) {
    return (
      <ControlRow
        secondary={{
          label: t('dialer.notPlacedShort'),
          onPress: () => discardCall.run(pendingCall.id),
        }}
      >
        <Button
          label={t('dialer.logOutcome')}
          icon="create-outline"
          fill
          onPress={showOutcomeSheet}
        />
      </ControlRow>
    );
  }
  if (!contact) return null;
  if (campaign.status === 'paused') {
    return (
      <ControlRow>
        <Button
          label={t('campaigns.resume')}
          icon="play"
          fill
          isDisabled={isDisabled}
          onPress={() => changeStatus(false)}
        />
      </ControlRow>
    );
  }
  if (finishedCall?.hasCountdown && !isSending && !isDisabled) {
    return (
      <ControlRow secondary={{ label: t('common.cancel'), onPress: cancelCountdown }}>
        <CountdownButton key={contact.id} onFinish={onCall} />
      </ControlRow>
    );
  }
  return (
    <ControlRow>
      <IconButton
        icon="pause"
        hue="slate"
        label={t('campaigns.pause')}
        isDisabled={isDisabled}
        style={styles.iconButton}
        onPress={() => changeStatus(true)}
      />
      <SkipButton
        isDisabled={isDisabled}
        onPress={() => skip.run({ campaignId, contactId: contact.id })}
      />
      <Button
        variant="call"
        label={t('contacts.call')}
        icon="call"
        fill
        isDisabled={isDisabled}
        onPress={onCall}
      />
    </ControlRow>
  );
}

/** Shows only an icon where its label would crowd the call button. */
function SkipButton(props: { isDisabled: boolean; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const label = t('dialer.skip');
  if (width / fontScale >= MIN_SKIP_LABEL_SCREEN_WIDTH)
    return <Button variant="outline" label={label} {...props} />;
  return (
    <IconButton
      icon="play-skip-forward"
      hue="slate"
      label={label}
      style={styles.iconButton}
      {...props}
    />
  );
}

function ControlRow({
  secondary,
  children,
}: {
  secondary?: { label: string; onPress(): void };
  children: ReactNode;
}): ReactNode {
  const secondaryWidth = SECONDARY_BUTTON_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row gap={8} align="stretch" style={styles.row}>
      {secondary && (
        <Row style={{ width: secondaryWidth, maxWidth: '45%' }}>
          <Button variant="outline" fill {...secondary} />
        </Row>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58 },
  iconButton: { width: 48, height: 'auto' },
});
