import type { ReactElement } from 'react';
import { Linking, StyleSheet, Text } from 'react-native';

import type { Ink } from '../../constants/theme';
import { chat } from '../../i18n/chat';
import { showToast } from '../../stores/overlays.store';
import { splitLinks } from '../../utils/splitLinks';
import { AppText } from '../AppText';

function openLink(href: string): void {
    Linking.openURL(href).catch(() => showToast({ tone: 'danger', message: chat.linkFailed }));
}

/** Somebody's words, with their web and e-mail addresses tappable. */
export function LinkedText({ text, ink }: { text: string; ink?: Ink }): ReactElement {
    return (
        <AppText ink={ink}>
            {splitLinks(text).map(({ text: run, href }, index) =>
                href ? (
                    <Text key={index} role="link" style={styles.link} onPress={() => openLink(href)}>
                        {run}
                    </Text>
                ) : (
                    run
                )
            )}
        </AppText>
    );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
