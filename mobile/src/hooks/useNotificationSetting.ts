import { useMutation } from '@tanstack/react-query';

import { changeAccount } from '../services/account.service';
import { showToast } from '../stores/overlays.store';
import { useUser } from './useUser';

/** The switch moves at once, and moves back if the server could not be told. */
export function useNotificationSetting(): { isOn: boolean; isSaving: boolean; change(isOn: boolean): void } {
    const stored = useUser()?.pushEnabled ?? false;
    const { mutate, isPending, variables } = useMutation({
        networkMode: 'always',
        mutationFn: (pushEnabled: boolean) => changeAccount({ pushEnabled }),
        onError: ({ message }) => showToast({ tone: 'danger', message })
    });
    return { isOn: isPending ? variables : stored, isSaving: isPending, change: (isOn) => mutate(isOn) };
}
