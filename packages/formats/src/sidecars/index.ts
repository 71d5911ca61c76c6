export * from './applyColorSidecar';
export * from './readColorSidecar';
