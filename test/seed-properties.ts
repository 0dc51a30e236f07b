import * as fc from 'fast-check';

// A fixed seed keeps runs repeatable; PROPERTY_SEED explores other cases.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270106) });
