import { zodResolver } from '@hookform/resolvers/zod';
import {
    type Control,
    type DefaultValues,
    type FieldValues,
    type Path,
    useForm,
    type UseFormReturn
} from 'react-hook-form';
import type { z } from 'zod';

import { haptics } from '../platform/haptics';
import { RequestFailure } from '../services/apiClient';

export interface ContractForm<Input extends FieldValues, Output> {
    control: Control<Input, unknown, Output>;
    form: UseFormReturn<Input, unknown, Output>;
    submit(): void;
    isSubmitting: boolean;
    /** A failure that belongs to no one field. */
    failure: string | undefined;
}

/** A form checked by the same schema as the server. The server's own field errors land beside their fields too. */
export function useContractForm<Input extends FieldValues, Output extends FieldValues>(
    schema: z.ZodType<Output, Input>,
    defaultValues: DefaultValues<Input>,
    send: (values: Output) => Promise<unknown>
): ContractForm<Input, Output> {
    const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

    function showFailure(error: Error): void {
        haptics.warning();
        const fields = Object.entries((error instanceof RequestFailure && error.fields) || {});
        const shown = fields.filter(([name]) => name in form.getValues());
        for (const [name, message] of shown) form.setError(name as Path<Input>, { message }, { shouldFocus: true });
        if (shown.length === 0) form.setError('root', { message: error.message });
    }

    const { isSubmitting, errors } = form.formState;
    const submit = form.handleSubmit((values) => send(values).catch(showFailure), haptics.warning);
    return {
        control: form.control,
        form,
        submit: () => void (isSubmitting || submit()),
        isSubmitting,
        failure: errors.root?.message
    };
}
