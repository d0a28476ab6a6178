import type { FoundPart, MatchKind } from '@contract/search.contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Tone } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { search } from '../../i18n/search';
import { useFitmentStore } from '../../stores/machines.store';
import { highlightRuns } from '../../utils/highlights';
import { AppText } from '../AppText';
import { PartCard } from '../catalogue/PartCard';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Stack';

interface ReasonLook {
    icon: IconName;
    tone: Tone;
}

const PLAIN: ReasonLook = { icon: 'information-circle-outline', tone: 'quiet' };
const REPLACEMENT: ReasonLook = { icon: 'swap-horizontal', tone: 'info' };
const DOUBTFUL: ReasonLook = { icon: 'help-circle-outline', tone: 'warning' };
const LOOKS: Partial<Record<MatchKind, ReasonLook>> = {
    old_number: REPLACEMENT,
    barcode: { ...PLAIN, icon: 'barcode-outline' },
    model: { ...PLAIN, icon: 'build-outline' },
    look_alike: DOUBTFUL,
    near_number: DOUBTFUL
};

function Reason({ text, icon, tone }: ReasonLook & { text: string }): ReactElement {
    return (
        <Row gap="xs">
            <Icon name={icon} size={14} ink={tone} />
            <AppText variant="tag" ink={tone} style={layout.reason}>
                {text}
            </AppText>
        </Row>
    );
}

export interface FoundPartCardProps {
    part: FoundPart;
    /** What to highlight. */
    query: string;
    onPress(part: FoundPart): void;
}

export function FoundPartCard({ part, query, onPress }: FoundPartCardProps): ReactElement {
    const styles = useStyles();
    const { kind, detail } = part.match;
    const isReworded = kind === 'spelling' || kind === 'synonym';
    const verdictModel = useFitmentStore(({ fitment }) => fitment?.parts.has(part.id) && fitment.model.name);
    // A corrected query is stated above the list, and the machine in hand in the card's verdict.
    const isAlreadySaid = isReworded ? detail === query : kind === 'model' && detail === verdictModel;
    const reason = isAlreadySaid ? null : search.reasons[kind]?.(detail);
    const terms = isReworded ? `${detail ?? ''} ${query}` : query;

    function highlighted(text: string): ReactNode {
        // The letters of a part number are not a word of its name or maker.
        if ((kind === 'number' || kind === 'old_number') && text !== part.partNumber) return text;
        return highlightRuns(text, terms, text === part.partNumber).map((run, place) =>
            run.isMatch ? (
                <Text key={place} testID="match" style={styles.match}>
                    {run.text}
                </Text>
            ) : (
                run.text
            )
        );
    }

    return (
        <PartCard part={part} renderText={highlighted} onPress={() => onPress(part)}>
            {reason && <Reason text={reason} {...(LOOKS[kind] ?? PLAIN)} />}
            {part.replacedBy.length > 0 && (
                <Reason
                    text={search.replacedBy(part.replacedBy.map(({ partNumber }) => partNumber))}
                    {...REPLACEMENT}
                />
            )}
        </PartCard>
    );
}

const layout = StyleSheet.create({ reason: { flexShrink: 1 } });
const useStyles = themedStyles((palette) => ({ match: { backgroundColor: palette.highlight, color: palette.text } }));
