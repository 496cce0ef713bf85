export * from './ChipsField';
export * from './DateTimeField';
export * from './Field';
export * from './FormScreen';
export * from './SelectField';
export * from './SwitchRow';
export * from './TextField';
