import type { ReactElement } from 'react';
import { toggleSign } from '../../domain/forms/keypadInput';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface DecimalFieldProps extends TextFieldProps {
  /** Adds a sign button, because the iOS decimal pad has no minus key. */
  isSigned?: boolean;
}

export function DecimalField({
  isSigned = false,
  ...fieldProps
}: DecimalFieldProps): ReactElement {
  const { label, value, onChange } = fieldProps;
  return (
    <TextField
      inputMode="decimal"
      trailing={
        isSigned && (
          <IconButton
            icon="plus-minus-variant"
            label={`Plus or minus for ${label}`}
            onPress={() => onChange(toggleSign(value))}
          />
        )
      }
      {...fieldProps}
    />
  );
}
