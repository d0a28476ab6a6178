export const home = {
    greeting: (hour: number): string => (hour < 12 ? 'Good morning' : hour < 18 ? 'Good afternoon' : 'Good evening'),
    search: 'Search parts',
    searchHint: 'Part number or name',
    scan: 'Scan',
    browse: 'Browse manufacturers',
    browseHint: 'Pick the make and model to see its parts'
};
