import { grownClearOfInk } from '../../src/services/recognition/ink';

test("a drawing's thumbnail takes in what reaches past its callouts, and nothing that stands apart", () => {
    const picture = {
        data: new Uint8Array(100 * 100).fill(255),
        width: 100,
        height: 100,
        pixelsPerPoint: 1,
        threshold: 128
    };
    const rule = (y: number, from: number, to: number) => picture.data.fill(0, y * 100 + from, y * 100 + to);
    rule(50, 0, 73);
    rule(90, 0, 100);
    const clear = grownClearOfInk(picture, { left: 40, top: 40, right: 60, bottom: 60 }, 5);
    expect(clear).toEqual({ left: -5, top: 40, right: 75, bottom: 60 });
});
