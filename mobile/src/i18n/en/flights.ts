export const flights = { defaultTitle: 'New flight' };
