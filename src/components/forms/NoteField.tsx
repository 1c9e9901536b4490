import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

export function NoteField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  return <TextField label="Note" placeholder="Optional" multiline {...props} />;
}
