import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

import { common } from '../i18n/common';

export function formatAge(time: string | number, now: number = Date.now()): string {
    const minutes = Math.floor((now - new Date(time).getTime()) / 60_000);
    if (minutes < 1) return common.justNow;
    if (minutes < 60) return common.minutesAgo(minutes);
    const hours = Math.floor(minutes / 60);
    return hours < 24 ? common.hoursAgo(hours) : common.daysAgo(Math.floor(hours / 24));
}

/** "15 Mar", with the year when it is another. Takes an ISO date or time. */
export function formatDay(iso: string): string {
    const day = parseISO(iso);
    return format(day, isThisYear(day) ? 'd MMM' : 'd MMM yyyy');
}

export function formatTime(iso: string): string {
    return format(parseISO(iso), 'HH:mm');
}

export function formatDayAndTime(iso: string): string {
    return `${formatDay(iso)}, ${formatTime(iso)}`;
}

export function formatBytes(bytes: number): string {
    if (bytes < 999_500) return `${Math.ceil(bytes / 1e3)} KB`;
    return bytes < 1e9 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
}
