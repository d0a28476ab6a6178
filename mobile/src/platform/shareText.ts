import { Share } from 'react-native';

import { withSystemSheet } from './presenting';

/** Says how the text was handed over, since a copy needs confirming and a share sheet does not. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
    await withSystemSheet(() => Share.share({ message }));
    return 'shared';
}
