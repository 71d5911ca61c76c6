export * from './cielab';
