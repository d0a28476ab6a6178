import noop from 'lodash/noop';

import type * as Native from './haptics';

// A browser's only feedback is a coarse buzz, too heavy for every tap.
export const haptics: typeof Native.haptics = { tap: noop, tick: noop, success: noop, warning: noop };
