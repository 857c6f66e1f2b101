import { useEffect } from 'react';

const SAMPLE_INTERVAL_MS = 50;
const GRAVITY = 9.81;
const STEADYING_DURATION_MS = 1500;

/** Gravity for a phone held over a sheet, with its right and top edges lowered by `degrees`. */
function getFlatGravity(degrees) {
  const offset = (GRAVITY * Math.sin((degrees * Math.PI) / 180)) / Math.SQRT2;
  return { x: offset, y: offset, z: -Math.sqrt(GRAVITY ** 2 - 2 * offset ** 2) };
}

/** Each script maps the time since the first sample to a gravity vector. */
const SCRIPTS = {
  steadying: timeMs => getFlatGravity(0.3 + 8 * Math.max(0, 1 - timeMs / STEADYING_DURATION_MS)),
  tilted: () => getFlatGravity(4.5),
  swaying: timeMs => getFlatGravity(1.5 * Math.sin(timeMs / 100)),
  upright: () => ({ x: 0, y: -GRAVITY, z: 0 }),
  none: () => null,
};

/** The `gravitySensor` service. `?gravity=<name>` or `setScript(name)` selects one of SCRIPTS. */
export function createGravitySensor(searchParams) {
  let scriptName = searchParams.get('gravity') ?? 'steadying';
  return {
    setScript(name) {
      scriptName = name;
    },
    useGravitySamples(onSample) {
      useEffect(() => {
        const startTimeMs = performance.now();
        const timer = setInterval(() => {
          const gravity = SCRIPTS[scriptName](performance.now() - startTimeMs);
          if (gravity) {
            onSample(gravity);
          }
        }, SAMPLE_INTERVAL_MS);
        return () => clearInterval(timer);
      }, [onSample]);
    },
  };
}
