export type ManualsTables = object;
