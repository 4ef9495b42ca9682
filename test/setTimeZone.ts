// Jest gives each test file a copy of `process`; only the real one changes Node's time zone.
const { env } = process.getBuiltinModule('node:process');
const originalTimeZone = env.TZ;

/** Changes the device's time zone until the end of the current test. */
export function setTimeZone(timeZone) {
  env.TZ = timeZone;
  const actualTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (actualTimeZone !== timeZone) {
    throw new Error(`The time zone is ${actualTimeZone}; expected ${timeZone}`);
  }
}

afterEach(() => {
  if (originalTimeZone === undefined) delete env.TZ;
  else env.TZ = originalTimeZone;
});
