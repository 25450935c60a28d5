// An operator's entry: the built server, with a gateway handed in. This one charges whatever is opened.
import { start } from '@saleta/backend';

const charges = new Map();

await start({
  gateway: {
    async open({ id }) {
      if (!charges.has(id)) charges.set(id, { state: 'charged', chargedAt: new Date() });
      return {};
    },
    check: async (id) => charges.get(id) ?? { state: 'open' },
    void: async (id) => (charges.has(id) ? 'charged' : 'voided'),
    async refund() {},
  },
});
