export const supplier = {
    about: (name?: string | null): string => `About ${name ?? 'us'}`,
    lead: 'Original manufacturer parts for commercial catering and refrigeration equipment, from our own stock. We also supply:',
    laundry: 'Laundry parts',
    coffee: 'Coffee machine parts',
    bakery: 'Bakery parts',
    ancillaries: 'Kitchen ancillaries',
    foodWaste: 'Food waste solutions',
    training: 'Engineer training',
    cannotOpen: (address: string): string => `No app on this device can open ${address}.`
};
