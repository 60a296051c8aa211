export * from './classRules';
export * from './credentialExpiry';
export * from './droneIdentity';
export * from './maintenanceDue';
export * from './requirements';
