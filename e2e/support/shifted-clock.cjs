// Loaded into a test's server, so that its month can end: the clock runs ahead by the milliseconds in a file.
const { readFileSync } = require('node:fs');

const ahead = () => Number(readFileSync(process.env.CLOCK_SHIFT_FILE, 'utf8'));

globalThis.Date = new Proxy(Date, {
  construct: (RealDate, given) => (given.length > 0 ? new RealDate(...given) : new RealDate(RealDate.now() + ahead())),
});
