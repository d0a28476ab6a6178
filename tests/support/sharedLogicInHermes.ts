// Hermes has no SQLite, so it is given in turn the rows that SQLite gave to Node.
import { asJson, exercise, type Workload } from './sharedLogic';

declare const input: { workload: Workload; answers: any[]; now: number };
declare function print(text: string): void;

Date.now = () => input.now;

void exercise(input.workload, async () => input.answers.shift()).then(
    (result) => print(asJson(result)),
    (error) => print(asJson({ failure: error.stack }))
);
