import pickBy from 'lodash/pickBy';

/** What the user changed in a form. Sending only this lets another device's change to the other fields stand. */
export function changedFields<Values extends object>(values: Values, opened: Partial<Values>): Partial<Values> {
    return pickBy(values, (value, field) => value !== opened[field as keyof Values]);
}
