import union from 'lodash/union';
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
    /** Each stays until it is acknowledged, oldest first. */
    announcements: string[];
    question?: Question & { answer(confirmed: boolean): void };
}

export const useOverlaysStore = create<OverlaysState>(() => ({ announcements: [] }));

export function showToast(toast: ToastContent): void {
    useOverlaysStore.setState({ toast });
}

export function showFailure({ message }: Error): void {
    showToast({ tone: 'danger', message });
}

/** For news that may come while nobody is looking, and must not be missed. */
export function announce(message: string): void {
    useOverlaysStore.setState(({ announcements }) => ({ announcements: union(announcements, [message]) }));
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
