import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { uniformInt } from "pure-rand/distribution/uniformInt";

/** Choices that repeat for one `seed`. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const getInteger = (min, max) => uniformInt(generator, min, max);
  return {
    getInteger,
    isChance: (percent) => getInteger(1, 100) <= percent,
    pickOne: (values) => values[getInteger(0, values.length - 1)],
  };
}
