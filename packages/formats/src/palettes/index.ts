export * from './machinePalettes';
