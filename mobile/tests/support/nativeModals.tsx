// React Native's Modal and the system's sheets, presented as RCTModalHostViewComponentView.mm and UIKit do it: closing a
// modal that has something over it closes only that, and leaves the modal to swallow every touch.
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

const SHOWING_MS = 20;
const SLIDING_AWAY_MS = 500;

/** What is over the app, lowest first. */
export const presented: object[] = [];

export default function Modal(props: ModalProps): ReactElement {
    const onShow = useEffectEvent(() => props.onShow?.(undefined as any));
    useEffect(() => {
        const modal = { kind: 'modal' };
        presented.push(modal);
        const timer = setTimeout(() => onShow(), SHOWING_MS);
        return () => {
            clearTimeout(timer);
            const place = presented.indexOf(modal);
            const isStuck = Platform.OS === 'ios' && place < presented.length - 1;
            if (place >= 0) presented.splice(isStuck ? place + 1 : place);
        };
    }, []);
    return <View testID="modal" {...props} />;
}

/** The photo picker or the share sheet. On iOS it answers before it has gone. */
export async function systemSheet<Answer>(answer: Answer) {
    if (Platform.OS === 'ios') {
        const sheet = { kind: 'system sheet' };
        presented.push(sheet);
        setTimeout(() => presented.at(-1) === sheet && presented.pop(), SLIDING_AWAY_MS);
    }
    return answer;
}
