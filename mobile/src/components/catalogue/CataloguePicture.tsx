import type { ReactElement } from 'react';

import { usePictureUrl } from '../../hooks/catalogue/usePictureUrl';
import { Picture, type PictureProps } from '../Picture';

/** A thumbnail or logo, from a saved model's files when one has it. */
export function CataloguePicture({ url, ...props }: PictureProps): ReactElement {
    return <Picture url={usePictureUrl(url ?? null)} {...props} />;
}
