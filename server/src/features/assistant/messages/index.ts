import type { Language } from '@vencejo/core';
import { en } from './en';
import { es } from './es';

export type Messages = typeof en;

export const MESSAGES: Record<Language, Messages> = { en, es };
