import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import {
    type CatalogueCopy,
    chooseCatalogue,
    type CopyActivity,
    useCatalogueCopy
} from '../../hooks/catalogue/useCatalogueCopy';
import { useNow } from '../../hooks/useNow';
import { useSignInGate } from '../../hooks/useSignInGate';
import { catalogueCopy as words } from '../../i18n/catalogueCopy';
import { formatAge, formatBytes } from '../../utils/format';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow, type ListRowProps } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { Section } from '../Section';
import { Column } from '../Stack';
import { CatalogueChoiceSheet } from './CatalogueChoiceSheet';

function rowFor(activity: CopyActivity): ListRowProps | undefined {
    switch (activity.reason) {
        case 'downloading':
            return {
                icon: 'cloud-download-outline',
                title: words.downloading,
                detail: words.progress(activity.progress)
            };
        case 'waiting':
            return { icon: 'cloud-offline-outline', tone: 'warning', title: words.waiting, detail: words.waitingHint };
        case 'offered':
            return {
                icon: 'cloud-download-outline',
                title: words.offer,
                detail: words.offerHint(formatBytes(activity.size.sentBytes))
            };
        case 'noSpace':
            return {
                icon: 'alert-circle-outline',
                tone: 'warning',
                title: words.noSpace,
                detail: words.noSpaceHint(formatBytes(activity.size.storedBytes))
            };
        case 'failed':
            return { icon: 'alert-circle-outline', tone: 'warning', title: words.failed, detail: words.failedHint };
        case 'notDurable':
            return { icon: 'browsers-outline', tone: 'quiet', title: words.notDurable, detail: words.notDurableHint };
        case 'none':
            return { icon: 'cloud-outline', tone: 'quiet', title: words.none, detail: words.noneHint };
        case 'guest':
            return { icon: 'person-outline', tone: 'quiet', title: words.guest, detail: words.guestHint };
        case 'fresh':
            return undefined;
    }
}

function CopyCard({ activity, choice, kept }: CatalogueCopy): ReactElement {
    const [isChoosing, setIsChoosing] = useState(false);
    const gate = useSignInGate();
    const now = useNow();
    const row = rowFor(activity);
    const openChoice = (): void => setIsChoosing(true);
    return (
        <Card flush>
            {kept && (
                <ListRow
                    icon="checkmark-circle"
                    tone="success"
                    title={kept.holds === 'all' ? words.whole : words.ofMakers(kept.holds.length)}
                    detail={words.sizeAndAge(formatBytes(kept.sizeBytes), formatAge(kept.asOf, now))}
                />
            )}
            {row && <ListRow {...row} />}
            {activity.reason !== 'notDurable' && (
                <Column style={styles.actions}>
                    {'progress' in activity && <ProgressBar progress={activity.progress} label={words.downloading} />}
                    {activity.reason === 'offered' && (
                        <Button
                            icon="download-outline"
                            title={words.accept(formatBytes(activity.size.sentBytes))}
                            onPress={() => void chooseCatalogue(choice, true)}
                        />
                    )}
                    {/* A guest may still remove what an account left here. */}
                    <Button
                        look="secondary"
                        title={words.change}
                        onPress={kept ? openChoice : () => gate(openChoice)}
                    />
                </Column>
            )}
            {isChoosing && <CatalogueChoiceSheet current={choice} onClose={() => setIsChoosing(false)} />}
        </Card>
    );
}

/** For Storage: what is kept, its size and age, and the way to change it. */
export function CatalogueStorage(): ReactElement | null {
    const copy = useCatalogueCopy();
    if (!copy) return null;
    return (
        <Column style={styles.section}>
            <Section title={words.title}>
                <CopyCard {...copy} />
            </Section>
        </Column>
    );
}

/** For Home. It shows only while the catalogue needs a decision, or its first copy is on its way. */
export function CatalogueNotice(): ReactElement | null {
    const copy = useCatalogueCopy();
    if (!copy) return null;
    const { activity, kept } = copy;
    const isArriving = !kept && 'progress' in activity && activity.progress > 0;
    return isArriving || 'size' in activity ? <CopyCard {...copy} kept={undefined} /> : null;
}

const styles = StyleSheet.create({
    section: { marginBottom: space.md },
    actions: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.md - space.xs }
});
