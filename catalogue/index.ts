// What the server and the app use. A read gives null for a record that the copy lacks.
export type { CatalogueDb, SqlValue } from './database';
export { type Answer, keepAnswer, type SeenPart } from './fill/answers';
export { applyPage, type CopyState, copyState, forgetCopy, type Holding } from './fill/feed';
export { pinModel, unpinModel } from './fill/pins';
export { readManufacturer, readManufacturers } from './read/makers';
export { readFits, readModel } from './read/model';
export { readCompatibleModels, readModels } from './read/modelLists';
export { readModelSummaries } from './read/modelSummaries';
export { type CopiedPart, readModelCopy, readPart } from './read/part';
export { readParts } from './read/parts';
export { COPY_VERSION, prepareCopy } from './schema';
export { findByCode, findInModel, findParts } from './search/parts';
export { findNames } from './search/plates';
