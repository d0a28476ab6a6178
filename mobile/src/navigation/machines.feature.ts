import { useMachineWork } from '../hooks/machines/useMachineWork';
import { useReaderUpkeep } from '../hooks/plates/useReaderUpkeep';
import { machines } from '../i18n/machines';
import { MachineScreen } from '../screens/machines/MachineScreen';
import { MachinesScreen } from '../screens/machines/MachinesScreen';
import type { Feature } from './feature';

const forAccounts = { access: 'account', signInHint: machines.signInHint } as const;

export const machinesFeature: Feature = {
    screens: {
        Machines: { ...forAccounts, component: MachinesScreen, path: 'machines', title: machines.title },
        Machine: { ...forAccounts, component: MachineScreen, path: 'machines/:id', title: machines.machine }
    },
    useBackgroundWork() {
        useMachineWork();
        useReaderUpkeep();
    }
};
