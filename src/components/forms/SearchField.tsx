import type { ReactElement } from 'react';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';

type SearchFieldProps = Pick<
  TextFieldProps,
  'value' | 'onChange' | 'placeholder' | 'autoFocus' | 'style'
>;

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      label="Search"
      inputMode="search"
      enterKeyHint="search"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            onPress={() => props.onChange('')}
          />
        )
      }
      {...props}
    />
  );
}
