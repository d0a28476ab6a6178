export const parts = {
    inStock: (quantity: number): string => `${quantity.toLocaleString('en-GB')} in stock`,
    low: (quantity: number): string => `Only ${quantity} left`,
    outOfStock: 'Out of stock',
    onOrder: (day: string): string => `On order, due ${day}`,
    mayBeOutOfDate: 'may be out of date',
    noLongerSupplied: 'No longer supplied',
    hasSpin: '360° view'
};
