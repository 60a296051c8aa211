import { userSchema } from '@vencejo/core';
import type { Session } from '@vencejo/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { revokeSession } from '../api/auth';
import { createApiClient } from '../api/client';
import type { ApiClient } from '../api/client';
import type { Device } from '../device/types';
import { RecordStore } from '../store/RecordStore';
import { SyncEngine } from '../sync/SyncEngine';
import { clearAccountData } from './clearAccountData';
import { createSessionStorage } from './sessionStorage';
import type { SessionStorage } from './sessionStorage';

/** Names the user that the keychain's token belongs to. Without it, the token is ignored. */
const SESSION_USER_KEY = 'session/user';

export type SessionDevice = Pick<Device, 'secureStore' | 'storage' | 'files' | 'createId'>;

/** The signed-in account. Its client carries its own token, so no request can cross accounts. */
export interface ActiveAccount {
  api: ApiClient;
  store: RecordStore;
  sync: SyncEngine;
  sessionStorage: SessionStorage;
}

export type SessionState =
  | { status: 'restoring' }
  | { status: 'restoreFailed' }
  | { status: 'signedOut'; expiredEmail?: string }
  | { status: 'signedIn'; account: ActiveAccount };

export class SessionManager {
  readonly state = createStore<SessionState>(() => ({ status: 'restoring' }));
  /** For the sign-in routes. */
  readonly anonymousApi: ApiClient;
  private readonly mutex = new Mutex();

  constructor(
    private readonly device: SessionDevice,
    private readonly apiUrl: string,
  ) {
    this.anonymousApi = createApiClient({ baseUrl: apiUrl });
  }

  /** Reopens the stored session, if any. It needs no connection. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        const storedUser = await this.device.storage.getItem(SESSION_USER_KEY);
        const token = await this.device.secureStore.getToken();
        if (storedUser && token)
          await this.openAccount({ token, user: userSchema.parse(JSON.parse(storedUser)) });
        else this.state.setState({ status: 'signedOut' }, true);
      } catch {
        this.state.setState({ status: 'restoreFailed' }, true);
      }
    });
  }

  signIn(session: Session): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const previousAccount = this.getActiveAccount();
      if (previousAccount) await this.closeAccount(previousAccount);
      // In this order, an interruption cannot pair one account's token with another's records.
      await this.device.storage.removeItem(SESSION_USER_KEY);
      await this.device.secureStore.setToken(session.token);
      await this.device.storage.setItem(SESSION_USER_KEY, JSON.stringify(session.user));
      await this.openAccount(session);
    });
  }

  /** Clears the account's data. Unsent work stays for its next sign-in unless discarded. */
  signOut(
    account: ActiveAccount,
    { discardLocalWork }: { discardLocalWork: boolean },
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const activeAccount = this.getActiveAccount();
      // `account` may have expired already, and a later session must outlive it.
      if (activeAccount && activeAccount !== account) return;
      await this.closeAccount(account);
      // Offline, the token is only forgotten, and the server expires it.
      revokeSession(account.api).catch(() => undefined);
      await clearAccountData(this.device, account.store, { discardLocalWork });
    });
  }

  private getActiveAccount(): ActiveAccount | undefined {
    const state = this.state.getState();
    return state.status === 'signedIn' ? state.account : undefined;
  }

  private async openAccount({ token, user }: Session): Promise<void> {
    const api = createApiClient({
      baseUrl: this.apiUrl,
      token,
      onUnauthenticated: () => void this.expireSession(account, user.email),
    });
    const store = await RecordStore.open(this.device, user);
    const account: ActiveAccount = {
      api,
      store,
      sync: new SyncEngine(api, store),
      sessionStorage: createSessionStorage(this.device),
    };
    this.state.setState({ status: 'signedIn', account }, true);
  }

  private expireSession(account: ActiveAccount, email: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.getActiveAccount() === account) await this.closeAccount(account, email);
    });
  }

  private async closeAccount(account: ActiveAccount, expiredEmail?: string): Promise<void> {
    await this.device.storage.removeItem(SESSION_USER_KEY);
    await this.device.secureStore.clearToken();
    this.state.setState({ status: 'signedOut', expiredEmail }, true);
    await account.sync.stop();
    // Screens save their pending input as they unmount, and those writes must precede the close.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    await account.store.close();
    await account.sessionStorage.close();
  }
}
