export * from './BaseCurrencyField';
export * from './businessForm';
export * from './BusinessNameField';
export * from './BusinessTypeField';
