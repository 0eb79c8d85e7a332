export * from './colors';
export * from './sounds';
export * from './spacing';
export * from './typography';
