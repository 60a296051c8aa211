import { test as base, expect } from '@playwright/test';
import type { Language } from '@vencejo/core';
import { DEFAULT_PROVIDER_SWITCHES } from '../../dev/providers/switches';
import { AppDriver } from './AppDriver';
import { startStack } from './stack';
import type { Stack } from './stack';

/** Chromium logs every failed request, including those that a test provokes. */
const FAILED_REQUEST_MESSAGE = 'Failed to load resource';

export const test = base.extend<{ app: AppDriver; language: Language }, { stack: Stack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const stack = await startStack();
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  language: ['en', { option: true }],
  locale: ({ language }, use) => use(language === 'es' ? 'es-ES' : 'en-GB'),
  baseURL: ({ stack }, use) => use(stack.appUrl),

  /** Fails the test on any uncaught exception or console error. */
  async app({ page, stack, language }, use) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !message.text().includes(FAILED_REQUEST_MESSAGE))
        errors.push(message.text());
    });
    await use(new AppDriver(page, stack.server, language));
    Object.assign(stack.standIns.switches, DEFAULT_PROVIDER_SWITCHES);
    stack.server.clock.reset();
    expect(errors).toEqual([]);
  },
});

export { expect };
