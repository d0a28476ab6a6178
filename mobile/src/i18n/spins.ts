export const spins = {
    title: '360° view',
    previewHint: 'See this part from every side',
    hint: 'Swipe to spin. Pinch or double-tap to zoom.',
    loading: 'Loading the 360° view',
    incomplete: 'Some of this view did not load.',
    turnLeft: 'Turn left',
    turnRight: 'Turn right',
    angle: (degrees: number): string => `${degrees}°`,
    picture: (degrees: number): string => `The part, turned ${degrees}°`
};
