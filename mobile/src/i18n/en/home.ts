export const home = { newFlight: 'New flight' };
