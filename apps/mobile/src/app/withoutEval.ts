import { config } from 'zod';

// Zod probes for `eval` as schemas are built, which the web app's content policy reports as a violation.
config({ jitless: true });
