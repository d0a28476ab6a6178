import { type ReactElement, useEffect, useId } from 'react';

import { useOverlaysStore } from '../stores/overlays.store';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastView } from './ToastView';

/** Draws toasts and questions. Each modal holds one, since iOS shows nothing over a modal but its own children. */
export function OverlayHost(): ReactElement | null {
    const id = useId();
    const { hosts, question } = useOverlaysStore();

    useEffect(() => {
        useOverlaysStore.setState((state) => ({ hosts: [...state.hosts, id] }));
        return () => useOverlaysStore.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
    }, [id]);

    if (hosts.at(-1) !== id) return null;
    return (
        <>
            <ToastView />
            {question && <ConfirmDialog question={question} onAnswer={question.answer} />}
        </>
    );
}
