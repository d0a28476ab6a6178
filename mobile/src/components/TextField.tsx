import { type ReactElement, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { common } from '../i18n/common';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { Column } from './Stack';

export interface TextFieldProps extends Omit<InputBoxProps, 'invalid'> {
    error?: string;
    hint?: string;
}

export function TextField({ error, hint, secureTextEntry, trailing, ...props }: TextFieldProps): ReactElement {
    const [isRevealed, setIsRevealed] = useState(false);
    const reveal = secureTextEntry && (
        <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? common.hidePassword : common.showPassword}
            ink="quiet"
            fill="transparent"
            onPress={() => setIsRevealed(!isRevealed)}
        />
    );
    return (
        <Column gap="xs">
            <AppText variant="label" aria-hidden>
                {props.label}
            </AppText>
            <InputBox
                {...props}
                invalid={Boolean(error)}
                secureTextEntry={secureTextEntry && !isRevealed}
                trailing={reveal || trailing}
            />
            {Boolean(error ?? hint) && (
                <AppText variant="small" ink={error ? 'danger' : 'quiet'} role={error ? 'alert' : undefined}>
                    {error ?? hint}
                </AppText>
            )}
        </Column>
    );
}

export interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
    control: Control<Input, unknown, Output>;
    name: Path<Input>;
}

/** A `TextField` bound to a field of `useContractForm`. */
export function FormField<Input extends FieldValues, Output>({
    control,
    name,
    ...props
}: FormFieldProps<Input, Output>): ReactElement {
    const { field, fieldState } = useController({ control, name });
    return (
        <TextField
            ref={field.ref}
            value={String(field.value ?? '')}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            {...props}
        />
    );
}
