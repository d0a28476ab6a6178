import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { HomeHeader } from '../../components/home/HomeHeader';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { CONTENT_WIDTH, space } from '../../constants/theme';
import { home } from '../../i18n/home';

export function HomeScreen(): ReactElement {
    const navigation = useNavigation();
    return (
        <Column gap="none" grow>
            <HomeHeader />
            <ScrollView contentContainerStyle={styles.content}>
                <Card flush>
                    <ListRow
                        icon="business-outline"
                        title={home.browse}
                        detail={home.browseHint}
                        onPress={() => navigation.navigate('Manufacturers')}
                    />
                </Card>
            </ScrollView>
        </Column>
    );
}

const styles = StyleSheet.create({
    content: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', padding: space.md, gap: space.lg }
});
