import { getSupplier } from '@contract/supplier.contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useRead } from '../../hooks/useRead';
import { supplier } from '../../i18n/supplier';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Section } from '../Section';
import { Row } from '../Stack';
import { SupplierContacts } from './SupplierContacts';

const OFFERS: [IconName, string][] = [
    ['shirt-outline', supplier.laundry],
    ['cafe-outline', supplier.coffee],
    ['pizza-outline', supplier.bakery],
    ['restaurant-outline', supplier.ancillaries],
    ['leaf-outline', supplier.foodWaste],
    ['school-outline', supplier.training]
];

export function AboutSection(): ReactElement {
    const name = useRead(getSupplier, {}, { keep: 'pinned' }).data?.name;
    return (
        <Section title={supplier.about(name)}>
            <Card style={styles.card}>
                <AppText variant="small" ink="quiet">
                    {supplier.lead}
                </AppText>
                <Row wrap>
                    {OFFERS.map(([icon, offer]) => (
                        <Row key={offer} style={styles.offer}>
                            <Icon name={icon} size={20} ink="brand" />
                            <AppText variant="label" style={styles.offerName}>
                                {offer}
                            </AppText>
                        </Row>
                    ))}
                </Row>
                <SupplierContacts />
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.md },
    offer: { flexGrow: 1, flexBasis: 220 },
    offerName: { flex: 1 }
});
