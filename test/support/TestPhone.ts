import type { Entity, EntityInput, Session } from '@vencejo/core';
import axios from 'axios';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { basename, dirname } from 'node:path';
import type { FileStorage } from '../../mobile/src/device/types';
import { SessionManager } from '../../mobile/src/session/SessionManager';
import type { RecordPatch } from '../../mobile/src/store/RecordStore';
import { summarizeSync } from '../../mobile/src/sync/syncSummary';
import { createMemoryStorage } from './memoryStorage';

/** Stands between the phone and the server. `sendRequest` performs the real request. */
export type RequestHandler = (
  sendRequest: () => Promise<AxiosResponse>,
  config: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

export const passRequest: RequestHandler = sendRequest => sendRequest();

function createDevice() {
  const filePaths = new Set<string>();
  const files: Partial<FileStorage> = {
    writeText: async path => void filePaths.add(path),
    listFiles: async directory =>
      [...filePaths]
        .filter(path => dirname(path) === directory)
        .map(path => ({ name: basename(path), sizeBytes: 0 })),
    remove: async prefix =>
      filePaths.forEach(path => path.startsWith(prefix) && filePaths.delete(path)),
  };
  let token: string | null = null;
  return {
    filePaths,
    files: files as FileStorage,
    storage: createMemoryStorage(),
    createId: randomUUID,
    secureStore: {
      getToken: async () => token,
      setToken: async (newToken: string) => void (token = newToken),
      clearToken: async () => void (token = null),
    },
  };
}

/** The app's real session manager, store and sync engine, on in-memory storage. */
export class TestPhone {
  readonly device = createDevice();
  handleRequest = passRequest;
  manager: SessionManager;

  constructor(private apiUrl: string) {
    this.manager = this.createManager();
  }

  static async open(apiUrl: string, session: Session) {
    const phone = new TestPhone(apiUrl);
    await phone.signIn(session);
    await phone.sync();
    return phone;
  }

  get account() {
    const state = this.manager.state.getState();
    assert(state.status === 'signedIn', `The session is ${state.status}`);
    return state.account;
  }

  get store() {
    return this.account.store;
  }

  get unsyncedEntries() {
    return this.store.state.getState().unsyncedEntries;
  }

  get issues() {
    return summarizeSync(this.unsyncedEntries).issues;
  }

  createRecord<E extends Entity>(entity: E, input: EntityInput<E>, id?: string) {
    return this.store.createRecord(entity, input, id);
  }

  updateRecord<E extends Entity>(entity: E, id: string, patch: RecordPatch<E>) {
    return this.store.updateRecord(entity, id, patch);
  }

  getRecord<E extends Entity>(entity: E, id: string) {
    return this.store.getRecord(entity, id);
  }

  signIn({ token, user }: Session) {
    return this.manager.signIn({ token, user });
  }

  signOut({ discardLocalWork = false } = {}) {
    return this.manager.signOut(this.account, { discardLocalWork });
  }

  /** Rejects with the error of a failed run. */
  async sync() {
    const { sync } = this.account;
    if (!(await sync.syncNow())) throw sync.status.getState().error;
  }

  /** Keeps only what is in storage, as when the app is killed. */
  async restart(apiUrl = this.apiUrl) {
    this.apiUrl = apiUrl;
    this.manager = this.createManager();
    await this.manager.restoreSession();
  }

  private createManager() {
    const manager = new SessionManager(this.device, this.apiUrl);
    const sendRequest = axios.getAdapter('http');
    manager.state.subscribe(state => {
      if (state.status !== 'signedIn') return;
      state.account.api.http.defaults.adapter = config =>
        this.handleRequest(() => sendRequest(config), config);
    });
    return manager;
  }
}

export async function syncInOrder(...phones: TestPhone[]) {
  for (const phone of phones) await phone.sync();
}
