const TURNS_PER_SCREEN = 1.5;

export function wrapFrame(frame: number, frameCount: number): number {
    return ((frame % frameCount) + frameCount) % frameCount;
}

export function frameAfterDrag(startFrame: number, distance: number, screenWidth: number, frameCount: number): number {
    return wrapFrame(startFrame + Math.round(distance * (frameCount / screenWidth) * TURNS_PER_SCREEN), frameCount);
}
