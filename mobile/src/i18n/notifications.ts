export const notifications = {
    channel: 'Replies and request updates',
    toggle: 'Notifications',
    toggleHint: 'Chat replies and request updates',
    denied: 'Notifications are off, so you will not hear when we reply. Allow them in settings.',
    allow: 'Allow on this device'
};
