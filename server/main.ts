#!/usr/bin/env node
import { startExtractServer } from './start';

startExtractServer(process.env).then(
  ({ url }) => console.log(`Reading booking confirmations at ${url}`),
  (error: Error) => {
    console.error(`The server could not start. ${error.message}`);
    process.exitCode = 1;
  },
);
