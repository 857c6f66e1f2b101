/** Returns seeded random-number functions: a Weyl sequence passed through an integer hash. */
export function createRandom(seedText) {
  const { imul } = Math;
  let state = [...seedText].reduce((hash, letter) => imul(hash, 31) + letter.charCodeAt(0), 7);
  const getFraction = () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  };
  const getNumber = (min, max) => min + (max - min) * getFraction();
  return {
    getNumber,
    getInteger: (min, max) => Math.floor(getNumber(min, max + 1)),
    getBoolean: (probability = 0.5) => getFraction() < probability,
    getNormal: () => 2 * (getFraction() + getFraction() + getFraction() - 1.5),
    getElement: values => values[Math.floor(getNumber(0, values.length))],

    /** Returns a smooth function of distance, within [-1, 1], that varies over about `period`. */
    createWave(period) {
      const [first, second, third] = [1, 0.53, 0.29].map(scale => ({
        frequency: (2 * Math.PI) / (period * scale * getNumber(0.8, 1.25)),
        phase: getNumber(0, 2 * Math.PI),
      }));
      const { sin } = Math;
      return distance =>
        0.55 * sin(first.frequency * distance + first.phase) +
        0.3 * sin(second.frequency * distance + second.phase) +
        0.15 * sin(third.frequency * distance + third.phase);
    },
  };
}
