import { MAX_LIST_NAME_LENGTH, renameList } from '@contract/lists.contract';
import type { ReactElement } from 'react';

import { useContractForm } from '../../hooks/useContractForm';
import { lists } from '../../i18n/lists';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { FormField } from '../TextField';

export interface ListNameFormProps {
    name?: string;
    submitTitle: string;
    onSubmit(name: string): Promise<unknown>;
}

export function ListNameForm({ name = '', submitTitle, onSubmit }: ListNameFormProps): ReactElement {
    const { control, submit, isSubmitting, failure } = useContractForm(renameList.body, { name }, (values) =>
        onSubmit(values.name)
    );
    return (
        <>
            <FormField
                control={control}
                name="name"
                label={lists.name}
                placeholder={lists.namePlaceholder}
                maxLength={MAX_LIST_NAME_LENGTH}
                autoFocus
                returnKeyType="done"
                submitBehavior="submit"
                onSubmitEditing={submit}
            />
            <Callout message={failure} />
            <Button title={submitTitle} busy={isSubmitting} onPress={submit} />
        </>
    );
}
