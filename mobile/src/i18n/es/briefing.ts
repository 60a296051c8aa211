import type { briefing as english } from '../en/briefing';

export const briefing: typeof english = {};
