import { z } from 'zod';

import { catalogueId } from './common.contract';
import { defineEndpoint } from './endpoint';

export const PAGE_IMAGE_WIDTHS = { small: 800, large: 1600 };
export type PageImageSize = keyof typeof PAGE_IMAGE_WIDTHS;

export const getManualPageImage = defineEndpoint({
    method: 'get',
    path: '/manuals/:id/revisions/:sha256/pages/:page',
    summary: 'A picture of one page, 800 or 1,600 pixels wide, to show while the PDF loads',
    access: 'public',
    params: z.object({
        id: catalogueId,
        sha256: z.string().regex(/^[0-9a-f]{64}$/),
        page: z.coerce.number<number | string>().int().min(1)
    }),
    query: z.object({ size: z.enum(['small', 'large']).default('small') }),
    produces: 'image/webp'
});

/**
 * The only inline script of the web app, which its Content-Security-Policy allows by hash. It runs in the viewer's
 * sandboxed frame, and starts the script that the app sends it.
 */
export const VIEWER_LOADER =
    "addEventListener('message',({source,data})=>{if(source===parent)document.head.append(Object.assign(" +
    "document.createElement('script'),{src:URL.createObjectURL(new Blob([data],{type:'text/javascript'}))}))},{once:true})";
