import type { ResponseOf } from '../../../contract/endpoint';
import type { getSupplier } from '../../../contract/supplier.contract';
import type { Runtime } from '../../runtime';
import { storePictureFile } from '../import/pictures';

const logoUrls = new WeakMap<Runtime, Promise<string | undefined>>();

/** Stores SUPPLIER_LOGO as a catalogue picture, and gives its URL. */
export async function storeSupplierLogo({ settings, publicDir }: Runtime): Promise<string | undefined> {
    return settings.SUPPLIER_LOGO && storePictureFile(publicDir, settings.SUPPLIER_LOGO, settings.SUPPLIER_LOGO);
}

export async function describeSupplier(runtime: Runtime): Promise<ResponseOf<typeof getSupplier>> {
    const { settings, logger } = runtime;
    if (!logoUrls.has(runtime)) {
        const storing = storeSupplierLogo(runtime).catch(
            (err: unknown) => void logger.error({ err }, 'SUPPLIER_LOGO failed')
        );
        logoUrls.set(runtime, storing);
    }
    return {
        name: settings.SUPPLIER_NAME ?? null,
        logoUrl: await logoUrls.get(runtime),
        phone: settings.SUPPLIER_PHONE ?? null,
        email: settings.SUPPLIER_EMAIL ?? null,
        website: settings.SUPPLIER_WEBSITE ?? null
    };
}
