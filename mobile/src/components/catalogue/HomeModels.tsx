import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRecentModels, useSavedModels } from '../../hooks/catalogue/useSavedModels';
import { catalogue } from '../../i18n/catalogue';
import { Button } from '../Button';
import { Card } from '../Card';
import { Section } from '../Section';
import { ModelRow } from './ModelRow';

const SAVED_SHOWN = 4;
const RECENT_SHOWN = 3;

/** Saved and recent models. It draws nothing until there are some. */
export function HomeModels(): ReactElement {
    const navigation = useNavigation();
    const saved = useSavedModels().map(({ model }) => model);
    const recent = useRecentModels();
    const recencyOf = (id: string): number => recent.findIndex((model) => model.id === id) + 1 || recent.length + 1;
    const savedShown = [...saved].sort((a, b) => recencyOf(a.id) - recencyOf(b.id)).slice(0, SAVED_SHOWN);
    const recentShown = recent.filter(({ id }) => !savedShown.some((model) => model.id === id)).slice(0, RECENT_SHOWN);
    const manage = (
        <Button
            look="plain"
            title={saved.length > SAVED_SHOWN ? catalogue.seeAll(saved.length) : catalogue.manageSaved}
            onPress={() => navigation.navigate('SavedModels')}
        />
    );

    return (
        <>
            {[
                { title: catalogue.savedModels, models: savedShown, action: manage },
                { title: catalogue.recentModels, models: recentShown }
            ]
                .filter(({ models }) => models.length > 0)
                .map(({ title, models, action }) => (
                    <Section key={title} title={title} action={action}>
                        <Card flush>
                            {models.map((model) => (
                                <ModelRow key={model.id} model={model} withManufacturer />
                            ))}
                        </Card>
                    </Section>
                ))}
        </>
    );
}
