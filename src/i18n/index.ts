export * from './errorMessage';
export * from './instance';
export * from './languages';
