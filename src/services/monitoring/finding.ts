/** One thing that `spares doctor` has to say. Only a problem makes it fail. */
export interface Finding {
    level: 'ok' | 'warning' | 'problem';
    text: string;
}

export const ok = (text: string): Finding => ({ level: 'ok', text });
export const warning = (text: string): Finding => ({ level: 'warning', text });
export const problem = (text: string): Finding => ({ level: 'problem', text });

export const UNTRUSTED_PROXY =
    "while TRUSTED_PROXIES is 0, so all users share the proxy's rate limits. Set it to the number of proxies in front.";
