import { create } from 'zustand';

export interface ToastContent {
    message: string;
    tone?: 'success' | 'danger' | 'info';
    action?: { label: string; onPress(): void };
}

export interface Question {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
}

interface OverlaysState {
    toast?: ToastContent;
    question?: Question & { answer(confirmed: boolean): void };
    /** Mounted hosts, innermost last. Only that one draws, since a modal covers all beneath it. */
    hosts: string[];
}

export const useOverlaysStore = create<OverlaysState>(() => ({ hosts: [] }));

export function showToast(toast: ToastContent): void {
    useOverlaysStore.setState({ toast });
}

export function askToConfirm(question: Question): Promise<boolean> {
    useOverlaysStore.getState().question?.answer(false);
    return new Promise((resolve) => {
        function answer(confirmed: boolean): void {
            useOverlaysStore.setState({ question: undefined });
            resolve(confirmed);
        }
        useOverlaysStore.setState({ question: { ...question, answer } });
    });
}
