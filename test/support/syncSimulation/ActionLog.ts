import type { LostEdit } from '../../../mobile/src/store/entry';
import type { TestPhone } from '../TestPhone';

/** An edit writes a `token` that occurs nowhere else, so it can be traced by text search. */
export interface LoggedEdit {
  token: string;
  phone: TestPhone;
  recordId: string;
  /** Two edits of one record can conflict only if they have the same target. */
  target: string;
}

type EventKind = 'deleted' | 'restored' | 'flown' | 'finished' | 'toggled';

/** What the simulated pilot did and saw. It is recorded without the sync code's help. */
export class ActionLog {
  readonly edits: LoggedEdit[] = [];
  readonly events: { kind: EventKind; phone: TestPhone; recordId: string }[] = [];
  /** The tokens that a phone showed as lost. */
  readonly lostTokens = new Set<string>();
  /** The tokens that the pilot discarded from a held change. */
  readonly discardedTokens = new Set<string>();

  logEdit(phone: TestPhone, recordId: string, target: string) {
    const token = `<${this.edits.length}>`;
    this.edits.push({ token, phone, recordId, target });
    return token;
  }

  logEvent(kind: EventKind, phone: TestPhone, recordIds: string[]) {
    this.events.push(...recordIds.map(recordId => ({ kind, phone, recordId })));
  }

  listEvents(recordId: string, ...kinds: EventKind[]) {
    return this.events.filter(event => event.recordId === recordId && kinds.includes(event.kind));
  }
}

export function findTokens(value: unknown): string[] {
  return JSON.stringify(value ?? null).match(/<\d+>/g) ?? [];
}

export function findLostTokens(lostEdit: LostEdit | null): string[] {
  const keptTokens = findTokens(lostEdit?.base);
  return findTokens(lostEdit?.fields).filter(token => !keptTokens.includes(token));
}
