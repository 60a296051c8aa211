import { useMutation, useQueryClient } from '@tanstack/react-query';
import { MAX_QUESTION_LENGTH } from '@vencejo/core';
import type { AssistantQuestion } from '@vencejo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { postQuestion } from '../../../api/assistant';
import { ApiError } from '../../../api/errors';
import { useIsOnline } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import { useActiveAccount } from '../../../session';
import { useLimitGate } from '../../plans';
import { prependExchange } from './useHistory';

export interface Composer {
  /** Cleared only by an answer, so that it survives a failure or a refusal. */
  draft: string;
  isTooLong: boolean;
  canSend: boolean;
  isPending: boolean;
  error: Error | null;
  changeDraft(text: string): void;
  sendQuestion(text: string): Promise<unknown>;
}

export function useComposer(flightId: string | null): Composer {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const client = useQueryClient();
  const { api, store, sync } = useActiveAccount();
  const { runWithinLimit } = useLimitGate();
  const [draft, setDraft] = useState('');

  /** The server checks its own copy, so an unsent edit would get the previous plan's verdicts. */
  async function ensureFlightSynced(id: string): Promise<void> {
    if (sync.hasSendableChanges() && !(await sync.syncNow())) throw sync.status.getState().error;
    if (store.getEntry(id)?.queue.length)
      throw new ApiError('flight_not_synced', `Flight ${id} has unsent changes`);
  }

  const { mutateAsync, variables, isPending, error } = useMutation({
    async mutationFn(question: AssistantQuestion) {
      if (question.flightId) await ensureFlightSynced(question.flightId);
      return runWithinLimit(() => postQuestion(api, question));
    },
    async onSuccess(exchange) {
      if (!exchange) return;
      await prependExchange(client, exchange);
      setDraft('');
      AccessibilityInfo.announceForAccessibility(t('assistant.answered'));
    },
  });
  const isFailedQuestion = (text: string): boolean =>
    error !== null && variables.text === text.trim() && variables.flightId === flightId;

  const length = draft.trim().length;
  const isTooLong = length > MAX_QUESTION_LENGTH;
  return {
    draft,
    isTooLong,
    canSend: isOnline && !isPending && length > 0 && !isTooLong,
    isPending,
    error: isFailedQuestion(draft) ? error : null,
    changeDraft: setDraft,
    sendQuestion(text) {
      Keyboard.dismiss();
      setDraft(text);
      // Only the response may have been lost. With the same id, the server counts the question once.
      const id = isFailedQuestion(text) ? variables?.id : store.createId();
      // A failure is shown through `error`.
      return mutateAsync({ id, text: text.trim(), flightId, language }).catch(() => undefined);
    },
  };
}
