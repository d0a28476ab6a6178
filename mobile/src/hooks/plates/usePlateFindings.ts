import { completedFields, isSurely, machinesOnPlate, partCodesOn, plateQuery } from '@catalogue/plateReadings';
import type { FoundModel } from '@contract/catalogue.contract';
import type { Machine } from '@contract/machines.contract';
import type { PlateFields, PlateReading } from '@contract/plateReader.contract';
import type { FoundPart } from '@contract/search.contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import compact from 'lodash/compact';
import { useState } from 'react';

import { lookUpPlate } from '../../services/plates/plateLookUp.service';
import { useMachines } from '../machines/useMachines';
import { useMissReport } from '../search/useMissReport';
import { useDebounced } from '../useDebounced';

const TYPING_PAUSE_MS = 300;

const NOTHING_READ: PlateReading = {
    fields: { manufacturer: '', model: '', serial: '', partNumber: '' },
    lines: [],
    barcodes: []
};

export interface PlateFindings {
    fields: PlateFields;
    correct(field: keyof PlateFields, value: string): void;
    /** `unchecked`: only the part of the catalogue that is on the device could be asked. */
    state: 'looking' | 'checked' | 'unchecked';
    /** A model that agrees only in part is offered, but is no match. */
    hasMatch: boolean;
    machines: Machine[];
    models: FoundModel[];
    parts: FoundPart[];
    /** What needs no confirming. A model always does, since the next one may differ by a character. */
    sure?: { machine: Machine } | { part: FoundPart } | { barcode: string };
}

/** What a reading leads to. Once any field is corrected, only the fields count. */
export function usePlateFindings(reading = NOTHING_READ): PlateFindings {
    const [corrected, setCorrected] = useState<PlateFields>();
    const settled = useDebounced(corrected, TYPING_PAUSE_MS);
    const question = settled
        ? { text: plateQuery(settled), codes: compact([settled.partNumber.trim()]), partNumber: settled.partNumber }
        : {
              text: plateQuery(reading.fields, reading.lines),
              codes: partCodesOn(reading),
              partNumber: reading.fields.partNumber
          };
    const { data: found, isFetching } = useQuery({
        queryKey: ['public', 'plate', question],
        queryFn: () => lookUpPlate(question),
        placeholderData: keepPreviousData,
        networkMode: 'always',
        gcTime: 0,
        staleTime: 0,
        meta: { keep: 'never' }
    });
    const { names, parts = [], partCodes = [] } = found ?? {};
    const models = names?.models ?? [];
    const fields = corrected ?? completedFields(reading, names, partCodes);
    const elsewhere = corrected ? [] : [...reading.lines, ...reading.barcodes];
    const machines = machinesOnPlate(useMachines().data ?? [], fields.serial, elsewhere);

    const hasMatch = machines.length + parts.length > 0 || models.some(({ match }) => match !== 'partial');
    const sought = fields.model && `${fields.manufacturer} ${fields.model}`.trim();
    useMissReport('plate', sought, { isFromDevice: true, isPartial: !found?.isComplete }, hasMatch);

    function whatIsSure(): PlateFindings['sure'] {
        const [[machine], [part], [barcode]] = [machines, parts, reading.barcodes];
        if (machine) return machines.length === 1 && isSurely(machine, fields.serial, names) ? { machine } : undefined;
        if (reading.fields.model || models.some(({ match }) => match !== 'partial')) return undefined;
        const isNamed = partCodes.some((code) => code === reading.fields.partNumber || code === barcode);
        if (part) return parts.length === 1 && isNamed ? { part } : undefined;
        return barcode && !reading.fields.serial && !reading.fields.partNumber ? { barcode } : undefined;
    }

    return {
        fields,
        correct: (field, value) => setCorrected({ ...fields, [field]: value }),
        state: isFetching || settled !== corrected ? 'looking' : found?.isComplete ? 'checked' : 'unchecked',
        hasMatch,
        machines,
        models,
        parts,
        sure: found && !corrected ? whatIsSure() : undefined
    };
}
