import { getManual, type Manual } from '@contract/manuals.contract';
import { useNavigation } from '@react-navigation/native';

import type { StackParams } from '../../navigation/params';
import { isOutdatedBy } from '../../services/downloads/downloadStatus';
import { queryClient } from '../../services/queryCache.service';
import { readKey } from '../../services/reads.service';

/** Opens a page of the very revision that a search hit or a part names, whichever revision is on the device. */
export function useOpenPage(): (manual: Manual, place: Omit<StackParams['Manual'], 'id' | 'revision'>) => void {
    const navigation = useNavigation();
    return (manual, place) => {
        const { id, sha256: revision } = manual;
        // The viewer then knows of the revision at once, and with no signal.
        queryClient.setQueryData<Manual>(readKey(getManual, { params: { id } }), (known) =>
            !known || isOutdatedBy(known, manual) ? manual : undefined
        );
        navigation.navigate('Manual', { id, ...place, revision });
    };
}
