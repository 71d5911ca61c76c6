export * from './fileNames';
export * from './formatEntry';
export * from './formats';
