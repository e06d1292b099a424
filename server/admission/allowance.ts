import { TokenBucket } from 'limiter';

/** Gives a function that says whether one more may go now. */
export function allowance({ atOnce, perSecond }: { atOnce: number; perSecond: number }): () => boolean {
  const bucket = new TokenBucket({ bucketSize: atOnce, tokensPerInterval: perSecond, interval: 'second' });
  bucket.content = atOnce;
  return () => bucket.tryRemoveTokens(1);
}
