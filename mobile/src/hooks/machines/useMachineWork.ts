import type { ModelDetail } from '@contract/catalogue.contract';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import pick from 'lodash/pick';
import { useEffect } from 'react';

import { modelRead } from '../../services/catalogue/reads';
import { provideForOffline } from '../../services/machines/provision.service';
import { useCopyStore } from '../../stores/catalogueCopy.store';
import { useConnectionStore } from '../../stores/connection.store';
import { useDownloadsStore } from '../../stores/downloads.store';
import { machineInHand, takeInHand, useFitmentStore, useMachinesStore } from '../../stores/machines.store';
import { type CatalogueView, useCatalogueRead } from '../catalogue/useCatalogueRead';
import { useSavedModel } from '../catalogue/useSavedModels';
import { useNow } from '../useNow';
import { useMachineInHand, useMachines } from './useMachines';

function useModelOf(modelId: string | null | undefined): CatalogueView<ModelDetail> {
    return useCatalogueRead(modelRead(modelId ?? ''), { enabled: Boolean(modelId) });
}

/** How much of a machine's model is on the device. */
export function useOfflineProvision(modelId: string | null): {
    model?: ModelDetail;
    isSaved: boolean;
    manualsKept: number;
} {
    const model = useModelOf(modelId).data;
    const manualsKept = useDownloadsStore(({ copies }) => model?.manuals.filter(({ id }) => id in copies).length ?? 0);
    return { model, isSaved: useSavedModel(modelId ?? '') !== undefined, manualsKept };
}

/** Keeps the machine in hand true, and My machines ready for a place with no signal. */
export function useMachineWork(): void {
    const inHand = useMachineInHand();
    const { data: model, isPartial } = useModelOf(inHand?.modelId);
    const { data: machines, fetchedAt = 0 } = useMachines();
    const catalogueAsOf = useCopyStore(({ status }) => status?.asOf);
    const { isOnline, isMetered } = useConnectionStore();
    const now = useNow();

    useEffect(() => {
        if (useMachinesStore.getState().inHand && !machineInHand()) takeInHand(null);
    }, [now]);

    useEffect(() => {
        const parts = new Map(model?.parts.map((part) => [part.id, part]));
        useFitmentStore.setState({
            fitment: model && { model, parts, isWhole: !isPartial || parts.size >= model.partCount }
        });
    }, [model, isPartial]);

    // It follows edits of the kept machine, also from another device.
    useEffect(() => {
        const held = machineInHand();
        const current = machines?.find(({ id }) => id === held?.id);
        if (current && !isEqual(current, held)) useMachinesStore.setState({ inHand: current });
        // The engineer may still be working on one that was removed elsewhere. A list older than the hold proves nothing.
        if (held?.id && machines && !current && fetchedAt > useMachinesStore.getState().takenAt)
            useMachinesStore.setState({ inHand: pick(held, 'modelId', 'manufacturer', 'model', 'serial') });
    }, [machines, fetchedAt]);

    // Also after each update of the catalogue, which may have brought a manual.
    const heldId = inHand?.id;
    useEffect(() => {
        const wanted = machines?.filter(({ id }) => !isMetered || id === heldId);
        if (isOnline) provideForOffline(compact(map(wanted, 'modelId')));
    }, [machines, heldId, isOnline, isMetered, catalogueAsOf]);
}
