import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../Chip';
import { Row } from '../Stack';

export interface ChoiceChipsProps<Value> {
    label: string;
    choices: readonly Value[];
    value: Value;
    textOf(choice: Value): string;
    onChange(choice: NoInfer<Value>): void;
}

/** One of a few. */
export function ChoiceChips<Value>({ label, choices, value, textOf, onChange }: ChoiceChipsProps<Value>): ReactElement {
    return (
        <Row wrap role="radiogroup" aria-label={label} style={styles.chips}>
            {choices.map((choice) => (
                <Chip
                    key={textOf(choice)}
                    role="radio"
                    text={textOf(choice)}
                    selected={choice === value}
                    onPress={() => onChange(choice)}
                />
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
