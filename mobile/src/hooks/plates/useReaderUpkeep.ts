import noop from 'lodash/noop';
import { useEffect } from 'react';

import { renewReader } from '../../services/plates/readerFiles.service';
import { useConnectionStore } from '../../stores/connection.store';
import { useCopyStore } from '../../stores/catalogueCopy.store';
import { usePlateReaderStore } from '../../stores/plateReader.store';
import { useUser } from '../useUser';

/** The app's start, and whatever it was opened for, have the link first. A failure waits as long again. */
const PAUSE_MS = 20_000;

/** On Wi-Fi, the plate reader follows an engineer's offline catalogue, and one that is kept follows the server's. */
export function useReaderUpkeep(): void {
    const isEngineer = useUser()?.role === 'customer';
    const hasCatalogue = useCopyStore(({ status }) => Boolean(status?.holds));
    const { files, wasRemoved } = usePlateReaderStore();
    const isOnWifi = useConnectionStore(({ isOnline, isMetered }) => isOnline && !isMetered);
    const isDue = isOnWifi && (files !== null || (isEngineer && hasCatalogue && !wasRemoved));
    useEffect(() => {
        if (!isDue) return undefined;
        const timer = setInterval(() => renewReader().then(() => clearInterval(timer), noop), PAUSE_MS);
        return () => clearInterval(timer);
    }, [isDue]);
}
