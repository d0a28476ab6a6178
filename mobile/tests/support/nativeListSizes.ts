// What FlashList asks of the native layout. Every view is taken to be 100 high, and a list's window 700.
const VIEW_HEIGHT = 100;

const sized = (height: number, y = 0) => ({ x: 0, y, width: 360, height });

function viewsAbove(view: any) {
    let count = 0;
    for (let fiber = view._reactInternals; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        count += fiber.index;
    }
    return count;
}

export const listSizes = {
    // Measured against itself, a view gives its place in its parent: see computeLayoutMetricsFromRoot in React Native.
    measureParentSize: (view: unknown) => sized(700, viewsAbove(view) * VIEW_HEIGHT),
    measureFirstChildLayout: () => sized(700),
    measureItemLayout: () => sized(VIEW_HEIGHT)
};
