import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Stage } from '@/domain/apiTypes';
import { MAX_LONG_TEXT_LENGTH } from '@/domain/validation';
import type { CallResult } from '@/services/callOutcomes';

import { Avatar, Button, Sheet, TextInput } from '../common';
import { CallbackStep } from './CallbackStep';
import { DoubleTapGuard } from './DoubleTapGuard';
import { OutcomeGrid } from './OutcomeGrid';
import { StageStep } from './StageStep';

type Answers = Omit<CallResult, 'note'>;

interface OutcomeSheetProps {
  isOpen: boolean;
  title: string;
  contactId: string;
  contactName: string;
  detail?: string;
  initialNote?: string;
  isStageRequired?: boolean;
  /** Rendered below the outcomes. */
  children?: ReactNode;
  onSubmit(result: CallResult): void;
  onClose(): void;
}

/** Asks for an outcome, then for a callback time and a stage where they apply. */
export function OutcomeSheet(props: OutcomeSheetProps): ReactNode {
  const { contactId, contactName: name } = props;
  const { t } = useTranslation();
  const [note, setNote] = useState(props.initialNote ?? '');
  const [step, setStep] = useState<{ question: 'callback' | 'stage'; answers: Answers } | null>(
    null,
  );

  function submitAnswers(answers: Answers): void {
    Keyboard.dismiss();
    const lacksStage = props.isStageRequired && !answers.stage && !answers.isOptOut;
    if (answers.outcome === 'callback' && !answers.task) setStep({ question: 'callback', answers });
    else if (lacksStage) setStep({ question: 'stage', answers });
    else props.onSubmit({ ...answers, note: note.trim() });
  }

  function submitCallback(dueTime: Date): void {
    const task = { title: t('dialer.callbackTask', { name }), dueAt: dueTime.toISOString() };
    submitAnswers({ outcome: 'callback', task });
  }

  function submitStage(answers: Answers, stage: Stage, followUpTime: Date | null): void {
    const task = followUpTime
      ? { title: t('dialer.followUpTask', { name }), dueAt: followUpTime.toISOString() }
      : answers.task;
    submitAnswers({ ...answers, stage, task });
  }

  const detail = step ? t(`outcomes.${step.answers.outcome}`) : props.detail;
  return (
    <Sheet
      title={step ? t(`dialer.${step.question}Title`) : props.title}
      subtitle={[name, detail].filter(Boolean).join(' · ')}
      leading={<Avatar recordId={contactId} name={name} />}
      isOpen={props.isOpen}
      onClose={props.onClose}
    >
      {step ? (
        <DoubleTapGuard key={step.question}>
          {step.question === 'callback' && <CallbackStep onSelect={submitCallback} />}
          {step.question === 'stage' && (
            <StageStep
              contactId={contactId}
              offersFollowUp={!step.answers.task}
              onSelect={(stage, followUpTime) => submitStage(step.answers, stage, followUpTime)}
            />
          )}
          <Button variant="link" label={t('dialer.backToOutcomes')} onPress={() => setStep(null)} />
        </DoubleTapGuard>
      ) : (
        <>
          <TextInput
            aria-label={t('contacts.addNote')}
            placeholder={t('contacts.addNote')}
            icon="create-outline"
            value={note}
            onChangeText={setNote}
            maxLength={MAX_LONG_TEXT_LENGTH}
            enterKeyHint="done"
          />
          <OutcomeGrid onSelect={submitAnswers} />
          {props.children && <DoubleTapGuard>{props.children}</DoubleTapGuard>}
        </>
      )}
    </Sheet>
  );
}
