export interface RateLimitsTables {
    rateCounts: { keyHash: Buffer; hits: number; resetsAt: string };
}
