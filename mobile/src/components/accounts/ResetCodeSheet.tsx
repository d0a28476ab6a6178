import { type IssuedResetCode, listResetCodeRecords } from '@contract/accounts.contract';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';

import { useResetCodeForm } from '../../hooks/useAccountActions';
import { usePagedRead } from '../../hooks/useRead';
import { accounts } from '../../i18n/accounts';
import { requests } from '../../i18n/requests';
import { formatDayAndTime } from '../../utils/format';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { PagedSection } from '../PagedSection';
import { Sheet } from '../Sheet';
import { Column } from '../Stack';
import { FormField } from '../TextField';
import { accountFields } from './fields';

function IssuedCode({ code, validMinutes, customer }: IssuedResetCode): ReactElement {
    return (
        <Card>
            <Column>
                <AppText variant="label" centred>
                    {compact([customer.displayName, customer.companyName, customer.phone]).join(' · ')}
                </AppText>
                <AppText variant="title" ink="brand" centred selectable>
                    {code}
                </AppText>
                <AppText variant="small" ink="quiet" centred>
                    {accounts.codeAdvice(validMinutes)}
                </AppText>
            </Column>
        </Card>
    );
}

/** An agent issues a customer's password reset code, above the record of those issued before. */
export function ResetCodeSheet({ email = '', onClose }: { email?: string; onClose(): void }): ReactElement {
    const { control, submit, isSubmitting, failure, issued } = useResetCodeForm(email);
    const records = usePagedRead(listResetCodeRecords, { query: {} }, { staleTime: 0, keep: 'never' });
    return (
        <Sheet visible title={accounts.issueCode} onClose={onClose}>
            <Callout tone="warning" icon="shield-outline" message={accounts.checkIdentity} />
            {issued ? (
                <IssuedCode {...issued} />
            ) : (
                <>
                    <FormField
                        control={control}
                        name="email"
                        {...accountFields.email}
                        autoComplete="off"
                        label={accounts.customerEmail}
                        onSubmitEditing={submit}
                    />
                    <Callout message={failure} />
                    <Button title={accounts.issue} busy={isSubmitting} onPress={submit} />
                </>
            )}
            <PagedSection title={accounts.codesIssued} read={records} empty={accounts.noCodesIssued}>
                {(items) => (
                    <Card flush>
                        {items.map(({ id, customerEmail, agentName, createdAt }) => (
                            <ListRow
                                key={id}
                                title={customerEmail ?? requests.deletedAccount}
                                detail={accounts.issuedBy(agentName, formatDayAndTime(createdAt))}
                            />
                        ))}
                    </Card>
                )}
            </PagedSection>
        </Sheet>
    );
}
