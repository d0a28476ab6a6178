import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CatalogueNotice } from '../../components/catalogue/CatalogueCopyCard';
import { HomeModels } from '../../components/catalogue/HomeModels';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HomeTiles } from '../../components/home/HomeTiles';
import { HomeMachines } from '../../components/machines/HomeMachines';
import { MachineBar } from '../../components/machines/MachineBar';
import { Column } from '../../components/Stack';
import { AboutSection } from '../../components/supplier/AboutSection';
import { CONTENT_WIDTH, space } from '../../constants/theme';

export function HomeScreen(): ReactElement {
    return (
        <Column gap="none" grow>
            <HomeHeader />
            <ScrollView contentContainerStyle={styles.content}>
                <MachineBar />
                <CatalogueNotice />
                <HomeTiles />
                <HomeMachines />
                <HomeModels />
                <AboutSection />
            </ScrollView>
        </Column>
    );
}

const styles = StyleSheet.create({
    content: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', padding: space.md, gap: space.lg }
});
