import type * as Sentry from '@sentry/react-native';

// An error's message may quote what a user typed, so only its type and stack are sent.
function withoutUserData({
    user,
    request,
    extra,
    breadcrumbs,
    message,
    ...event
}: Sentry.ErrorEvent): Sentry.ErrorEvent {
    return { ...event, exception: { values: event.exception?.values?.map(({ value, ...thrown }) => thrown) } };
}

function startSentry(): typeof Sentry | undefined {
    // Known when the app is built, so a build without a DSN leaves the library out.
    if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
        // eslint-disable-next-line @typescript-eslint/no-require-imports
        const sentry = require('@sentry/react-native') as typeof Sentry;
        sentry.init({
            dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
            sendDefaultPii: false,
            // Breadcrumbs hold searches and addresses. The native reporter obeys this too.
            maxBreadcrumbs: 0,
            enableAutoSessionTracking: false,
            beforeSend: withoutUserData
        });
        return sentry;
    }
    return undefined;
}

const sentry = startSentry();

export function reportCrash(error: unknown): void {
    console.error(error);
    sentry?.captureException(error);
}
