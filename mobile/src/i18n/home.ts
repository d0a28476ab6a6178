export const home = {
    greeting: (hour: number): string => (hour < 12 ? 'Good morning' : hour < 18 ? 'Good afternoon' : 'Good evening'),
    search: 'Search parts',
    searchHint: 'Part, model or fault',
    scan: 'Scan',
    browse: { title: 'Browse manufacturers', hint: 'Pick the make and model to see its parts' },
    partsId: { title: 'Parts ID', hint: 'Send us photos' },
    lists: { title: 'My Lists', hint: 'For van and site' },
    manuals: { title: 'Manuals', hint: 'Free, and offline' },
    chat: { title: 'Chat', hint: 'Ask our team' },
    requests: { title: 'My Requests', hint: 'Quotes and Parts ID' },
    inbox: { title: 'Inbox', hint: 'Customer chats' },
    requestQueue: { title: 'Request queue', hint: 'Quotes and Parts ID' }
};
