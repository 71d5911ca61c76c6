export * from './cielab';
export * from './dataSources';
export * from './nearestThreads';
export * from './searchThreads';
export * from './threadChart';
export * from './threadKey';
