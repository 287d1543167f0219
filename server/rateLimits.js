import rateLimit from '@fastify/rate-limit';

const PER_USER_MINUTE = 3000;
// A whole church may load the app at once from behind one address.
const PER_NETWORK_MINUTE = 60000;

/** Where a request came from. One IPv6 network counts as one address. */
export const networkOf = request => rateLimit.normalizeIP(request.ip);

/**
 * Counts requests by user, or else by network. A route sets a limit of its own
 * with `config: {rateLimit: {max, timeWindow}}`.
 */
export const limitRates = server =>
  server.register(rateLimit, {
    keyGenerator: request => request.userId ?? networkOf(request),
    max: request => (request.userId ? PER_USER_MINUTE : PER_NETWORK_MINUTE),
  });
