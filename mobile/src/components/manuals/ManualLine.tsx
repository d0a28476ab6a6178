import type { Manual } from '@contract/manuals.contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '../../constants/theme';
import { useCoverUrl } from '../../hooks/manuals/useCoverUrl';
import { AppText } from '../AppText';
import { Picture } from '../Picture';
import { Column, Row } from '../Stack';

const PAGE_SHAPE = Math.SQRT2;
const MODELS_NAMED = 2;

export function ManualCover({ manual, width }: { manual: Manual; width: number }): ReactElement {
    return (
        <Picture
            url={useCoverUrl(manual)}
            icon="book-outline"
            size={width}
            style={[styles.cover, { height: Math.round(width * PAGE_SHAPE) }]}
        />
    );
}

/** "Norvale · SCC 61, SCC 101 +3". */
export function equipmentOf({ manufacturer, models }: Manual): string {
    const named = models.slice(0, MODELS_NAMED).map(({ name }) => name);
    const rest = models.length > MODELS_NAMED ? `\u00a0+${models.length - MODELS_NAMED}` : '';
    return named.length > 0 ? `${manufacturer.name} · ${named.join(', ')}${rest}` : manufacturer.name;
}

export interface ManualLineProps {
    manual: Manual;
    coverWidth?: number;
    /** Beneath the title and equipment. */
    children?: ReactNode;
}

/** A manual as every listing shows it. */
export function ManualLine({ manual, coverWidth = 56, children }: ManualLineProps): ReactElement {
    return (
        <Row style={styles.line}>
            <ManualCover manual={manual} width={coverWidth} />
            <Column gap="xs" grow>
                <Column gap="none">
                    <AppText variant="strong" numberOfLines={3}>
                        {manual.title}
                    </AppText>
                    <AppText variant="small" ink="quiet" numberOfLines={2}>
                        {equipmentOf(manual)}
                    </AppText>
                </Column>
                {children}
            </Column>
        </Row>
    );
}

const styles = StyleSheet.create({
    line: { alignItems: 'flex-start', gap: space.md - space.xs },
    cover: { borderRadius: radius.sm }
});
