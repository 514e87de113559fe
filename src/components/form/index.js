export { ColorField } from './ColorField';
export { DateTimeButton } from './DateTimeButton';
export { ClearableDateTimeButton, DateTimeField } from './DateTimeField';
export { FieldRow, FormField } from './FormField';
export { FormScreen } from './FormScreen';
export { SelectButton } from './SelectButton';
export { TextField } from './TextField';
export { useZodForm } from './useZodForm';
