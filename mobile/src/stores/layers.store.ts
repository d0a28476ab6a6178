import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface Layer {
    id: string;
    label: string;
    /** Stays above layers that open after it. */
    staysOnTop?: boolean;
    onClose(): void;
    children: ReactNode;
}

/** The open sheets, pictures and dialogs, lowest first. */
export const useLayersStore = create<{ layers: Layer[] }>(() => ({ layers: [] }));

/** Opens the layer, or updates it where it is. */
export function putLayer(layer: Layer): void {
    useLayersStore.setState(({ layers }) => ({
        layers: layers.some(({ id }) => id === layer.id)
            ? layers.map((open) => (open.id === layer.id ? layer : open))
            : sortBy([...layers, layer], ({ staysOnTop }) => Boolean(staysOnTop))
    }));
}

export function removeLayer(id: string): void {
    useLayersStore.setState(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) }));
}

/** As if each were closed by hand, so one that holds typed text still asks first. */
export function closeLayers(): void {
    for (const { onClose } of [...useLayersStore.getState().layers].reverse()) onClose();
}
