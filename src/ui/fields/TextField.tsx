import { type ReactElement, useState } from 'react';

import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

export type TextFieldProps = BareInputProps & FieldProps;

export function TextField({ label, fault, basis, onFocus, onBlur, ...rest }: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} fault={fault} basis={basis} focused={focused}>
      <BareInput
        label={label}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
    </FieldFrame>
  );
}
