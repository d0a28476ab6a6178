export type RequestsTables = object;
