export const supplierSettings = {};
