export { Banner } from './Banner';
export { Board } from './Board';
export { Button, IconButton, type ButtonProps } from './Button';
export { Checkbox, Chip, Chips, labelled, Tabs, type Option } from './choices';
export { Dialog } from './dialogs/Dialog';
export { OptionsDialog } from './dialogs/OptionsDialog';
export { QuestionHost } from './dialogs/QuestionHost';
export { askReason, confirm } from './dialogs/questions';
export { RecordPickerDialog } from './dialogs/RecordPickerDialog';
export { EmptyState, ScreenIconContext } from './EmptyState';
export { AddressFields, StateField } from './forms/addressFields';
export { ChoiceField, MultiSelectField, RecordField, SelectField, CheckboxField } from './forms/choiceFields';
export { FormDialog, OfflineNotice, Submit } from './forms/Submit';
export {
  CountField,
  DateField,
  MoneyField,
  PasswordField,
  PercentField,
  PiecesField,
  TextField,
} from './forms/typedFields';
export { useField } from './forms/useField';
export { useLeaveGuard } from './forms/useLeaveGuard';
export { useCommandForm, useSchemaForm, type Form } from './forms/useSchemaForm';
export { Icon } from './Icon';
export { DateInput } from './inputs/DateInput';
export { Field } from './inputs/Field';
export { Input } from './inputs/Input';
export { CountInput, MoneyInput, PercentInput, PiecesInput } from './inputs/numbers';
export { PickerBox } from './inputs/PickerBox';
export { ScanButton } from './inputs/ScanButton';
export { SearchField, useDebounced } from './inputs/SearchField';
export { Select } from './inputs/Select';
export { Columns, Inline, Stack } from './layout';
export type { Column } from './lists/columns';
export { ExportButton } from './lists/ExportButton';
export { LinesList } from './lists/LinesList';
export { ItemList, RecordList } from './lists/RecordList';
export { Table } from './lists/Table';
export { useFilters, type Filter, type FilterValues } from './lists/useFilters';
export { Loaded, Spinner, StaleNotice } from './Loaded';
export { Logo } from './Logo';
export { Meter } from './Meter';
export { Row } from './Row';
export { Actions, Footer, Screen, useTitle } from './Screen';
export { Fact, Section } from './Section';
export { Shield } from './Shield';
export { OnBoardContext, Text } from './Text';
export {
  HEADER_HEIGHT,
  pressOnBoard,
  radius,
  SIGN_FONT,
  space,
  TARGET,
  textScale,
  tint,
  useColors,
  useIsDark,
  useIsWide,
  type Tone,
} from './theme';
export { ThemeProvider } from './ThemeProvider';
export { Timeline, type Milestone } from './Timeline';
export { Toasts } from './Toasts';
