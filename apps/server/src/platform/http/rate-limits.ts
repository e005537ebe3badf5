import { refuse } from '@dms/domain/core';
import { RateLimiterMemory } from 'rate-limiter-flexible';

function perMinute(points: number) {
  const limiter = new RateLimiterMemory({ points, duration: 60 });
  return (key: string): Promise<unknown> =>
    limiter.consume(key).catch(() => {
      throw refuse.tooFast(points);
    });
}

/** These guard one process against a runaway client, so each process counts for itself. */
export const rateLimits = (requestsPerMinute: number) => ({
  ofUser: perMinute(requestsPerMinute),
  /** For requests without a session. A mobile carrier puts thousands of shops behind one address. */
  ofAddress: perMinute(Math.ceil(requestsPerMinute / 10)),
});

export type RateLimits = ReturnType<typeof rateLimits>;
