// Decides which of the numbers on a page are its drawing's callouts. A wrong mark is worse than none.
import maxBy from 'lodash/maxBy';

import { centreOf, grown, holds, type Rect, rectAround, scaled } from '../recognition/geometry';
import { type PagePicture, shareShaded } from '../recognition/ink';
import { shareOf } from '../recognition/statistics';
import type { PageLayout } from './pageLayout';
import { commonestStyle, labelCountOf, readPictureCallouts, type Sighting } from './pictureCallouts';
import { type Setting, settingOf } from './surroundings';

/** In points. */
export interface Callout extends Rect {
    key: string;
}

/** With this share of the items called out in text, the picture is not read. */
const ENOUGH_IN_TEXT = 0.6;
/** A drawing with this many other callouts in text belongs to another table, so its picture is not read either. */
const MAX_UNEXPECTED = 10;
/** When this share of the callouts have a balloon or a leader, those without one are something else. */
const HOUSE_STYLE_SHARE = 0.7;
/** Page numbers and chapter tabs lie within this share of the page's edge. */
const MARGIN = { across: 0.05, down: 0.085 };

function bodyOf({ width, height }: PagePicture): Rect {
    return grown({ left: 0, top: 0, right: width, bottom: height }, -MARGIN.across * width, -MARGIN.down * height);
}

function inHouseStyle(picture: PagePicture, seen: Sighting[]): Sighting[] {
    const settings = seen.map((each) => settingOf(picture, each));
    const mostAre = (...wanted: Setting[]): boolean =>
        shareOf(settings, (setting) => wanted.includes(setting)) >= HOUSE_STYLE_SHARE;
    const body = bodyOf(picture);
    return seen.filter((each, index) => {
        const setting = settings[index];
        if (shareOf(seen, ({ angle }) => Math.cos(angle - each.angle) > 0.5) < 0.3) return false;
        if (setting === 'balloon') return true;
        if (mostAre('balloon') || !holds(body, centreOf(each))) return false;
        return setting === 'drawing' || (setting === 'alone' ? !mostAre('drawing', 'balloon') : mostAre('dimension'));
    });
}

/** The callouts on a page, in text or in its picture. `keys` are the labels that are expected; others are given too. */
export async function calloutsOn(layout: PageLayout, picture: PagePicture, keys: Set<string>): Promise<Callout[]> {
    const inPixels = (rect: Rect): Rect => scaled(rect, picture.pixelsPerPoint);
    const expectedCount = (seen: Sighting[]): number => labelCountOf(seen.filter(({ key }) => keys.has(key)));
    const labels = layout.labels.map((label): Sighting => {
        const place = inPixels(label);
        return { ...label, ...place, shade: shareShaded(picture, 'dark', grown(place, 3)) > 0.6 ? 'light' : 'dark' };
    });
    const found = [inHouseStyle(picture, commonestStyle(labels, expectedCount))];

    const inText = expectedCount(found.flat());
    if (inText < keys.size * ENOUGH_IN_TEXT && labelCountOf(found.flat()) - inText < MAX_UNEXPECTED) {
        const taken = [...layout.tables.map(({ area }) => area), ...layout.texts.map((text) => grown(text, 2))].map(
            inPixels
        );
        const isOpen = (place: Rect): boolean =>
            holds(grown(bodyOf(picture), 0.02 * picture.width), centreOf(place)) &&
            !taken.some((area) => holds(area, centreOf(place)));
        found.push(inHouseStyle(picture, await readPictureCallouts(picture, layout.angle, keys, isOpen)));
    }
    return (maxBy(found, expectedCount) ?? []).map((callout) => ({
        ...scaled(rectAround([callout]), 1 / picture.pixelsPerPoint),
        key: callout.key
    }));
}
