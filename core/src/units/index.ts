export * from './conversion';
export * from './numberInput';
