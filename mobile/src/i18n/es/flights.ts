import type { flights as english } from '../en/flights';

export const flights: typeof english = { defaultTitle: 'Vuelo nuevo' };
