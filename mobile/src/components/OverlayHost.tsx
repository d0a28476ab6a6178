import type { ReactElement } from 'react';

import { useScreenInsets } from '../hooks/useScreenInsets';
import { useLayersStore } from '../stores/layers.store';
import { useOverlaysStore } from '../stores/overlays.store';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastView } from './ToastView';

/** Draws toasts and questions. An open modal would cover these toasts, so it draws them itself. */
export function OverlayHost(): ReactElement {
    const question = useOverlaysStore((state) => state.question);
    const isCovered = useLayersStore(({ layers }) => layers.length > 0);
    const { top } = useScreenInsets();
    return (
        <>
            {!isCovered && <ToastView topInset={top} />}
            {question && <ConfirmDialog question={question} onAnswer={question.answer} />}
        </>
    );
}
