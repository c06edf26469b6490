import express from 'express';

import { LOOPBACK_HOST } from '@/dev/emulatorSettings';

// Serves the exported preview to the browser tests, on the port in the first argument.
express().use(express.static('dev/dist')).listen(Number(process.argv[2]), LOOPBACK_HOST);
