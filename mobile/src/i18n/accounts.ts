export const accounts = {
    account: 'Account',
    signIn: 'Sign in',
    signInLead: 'Save lists, download manuals and chat with our team.',
    signInNeeded: 'Sign in to carry on',
    expired: 'You have been signed out. Sign in to carry on.',
    agentsOnly: "This screen is for the supplier's team",
    register: 'Create an account',
    registerLead: 'It is free, and takes a minute.',
    email: 'E-mail',
    password: 'Password',
    passwordHint: 'At least 8 characters.',
    name: 'Your name',
    company: 'Company',
    phone: 'Phone (optional)',
    signOut: 'Sign out'
};
