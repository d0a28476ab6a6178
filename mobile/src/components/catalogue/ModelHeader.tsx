import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useManufacturerLink } from '../../hooks/catalogue/useCatalogueLinks';
import type { CopiedModel, KnownModel } from '../../hooks/catalogue/useModel';
import { catalogue } from '../../i18n/catalogue';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { ManufacturerLogo } from './ManufacturerLogo';
import { SaveModelControl } from './SaveModelControl';

export function ModelHeader({ model, detail }: { model: KnownModel; detail: CopiedModel | undefined }): ReactElement {
    const { manufacturer, equipmentType, partCount, manualCount } = model;

    return (
        <Card style={styles.card}>
            <ListRow
                title={manufacturer.name}
                detail={compact([equipmentType, catalogue.counts({ part: partCount })]).join(' · ')}
                leading={<ManufacturerLogo name={manufacturer.name} logoUrl={manufacturer.logoUrl} />}
                style={styles.manufacturer}
                {...useManufacturerLink(manufacturer)}
            />
            {detail?.isUnlisted && <Callout tone="warning" message={catalogue.unlisted} />}
            {partCount + manualCount > 0 && <SaveModelControl model={model} manuals={detail?.manuals ?? []} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.sm, marginHorizontal: space.md, marginVertical: space.xs, padding: space.md - space.xs },
    manufacturer: { paddingHorizontal: 0, paddingVertical: 0 }
});
