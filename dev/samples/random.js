import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A seeded random source, so that the samples are the same on every run. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  const nextInteger = (min, max) => uniformInt(generator, min, max);
  return {
    nextInteger,
    nextFloat: (min, max) => min + (max - min) * uniformFloat64(generator),
    nextBoolean: (probability = 0.5) => uniformFloat64(generator) < probability,
    pickItem: (items) => items[nextInteger(0, items.length - 1)],
  };
}
