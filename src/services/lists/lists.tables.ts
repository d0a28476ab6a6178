export type ListsTables = object;
