export const drawingsCopy = {
    partsOnPage: 'Parts on this page',
    countedParts: (count: number): string => `Parts on this page (${count})`,
    onePart: 'Part on this page',
    sameNumber: 'Parts with this number',
    partsOfItem: (label: string): string => `Parts for item ${label}`,
    whichItem: 'Which item?',
    callout: (label: string, description: string): string => `Item ${label}, ${description}`,
    asPrinted: (description: string): string => `In the manual: ${description}`,
    replaces: (number: string): string => `Replaces ${number}`,
    notCatalogued: 'Not in our catalogue',
    notMarked: 'Not marked on the drawing',
    question: (number: string, description: string): string =>
        `Can you supply ${number}${description && ` (${description})`}?`,
    viewPart: 'View part',
    clear: 'Clear the highlight',

    drawings: 'Drawings',
    countedManuals: (count: number): string => `Manuals (${count})`,
    untitled: (page: number): string => `Drawing on page ${page}`,
    drawing: (title: string): string => `Drawing: ${title}`,
    allDrawings: (count: number): string => `All ${count} drawings`,
    placeOf: (manual: string, page: number): string => `${manual}, page ${page}`,
    andOthers: (title: string, count: number): string => (count > 0 ? `${title}, and ${count} more` : title),
    showOnDrawing: 'Show on drawing'
};
