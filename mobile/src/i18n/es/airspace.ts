import type { airspace as english } from '../en/airspace';

export const airspace: typeof english = {};
