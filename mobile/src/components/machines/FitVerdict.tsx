import type { PartSummary } from '@contract/parts.contract';
import map from 'lodash/map';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { fit as copy } from '../../i18n/machines';
import { type Verdict, verdictOn } from '../../services/machines/fit.service';
import { useFitmentStore } from '../../stores/machines.store';
import { AppText } from '../AppText';
import { FitmentNote } from '../catalogue/FitmentNote';
import { Column } from '../Stack';
import { Tag } from '../Tag';

export function useFitVerdict(part: PartSummary): Verdict | undefined {
    const fitment = useFitmentStore((state) => state.fitment);
    return useMemo(() => verdictOn(fitment, part), [fitment, part]);
}

/** Whether a part is listed for the machine in hand. Nothing is drawn without one. */
export function FitVerdict({ part, isBrief }: { part: PartSummary; isBrief?: boolean }): ReactElement | null {
    const verdict = useFitVerdict(part);
    if (!verdict) return null;
    return (
        <Column gap="xs" style={styles.verdict}>
            {verdict.fits ? (
                <>
                    <Tag icon="checkmark-done" tone="success" text={copy.fits(verdict.model)} />
                    <FitmentNote note={verdict.note} />
                </>
            ) : (
                <>
                    <Tag icon="warning-outline" tone="warning" text={copy.notListed(verdict.model)} />
                    {!isBrief && verdict.listed.length > 0 && (
                        <AppText variant="caption" ink="quiet" tabular>
                            {copy.listedInstead(map(verdict.listed, 'partNumber'))}
                        </AppText>
                    )}
                </>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({ verdict: { marginTop: space.xs } });
