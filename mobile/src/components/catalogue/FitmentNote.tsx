import type { ReactElement } from 'react';

import { Tag } from '../Tag';

/** What limits a part's fit to a model, such as "230 V only". */
export function FitmentNote({ note }: { note: string | null }): ReactElement | null {
    return note ? <Tag icon="information-circle" tone="info" text={note} /> : null;
}
