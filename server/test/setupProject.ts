import { randomBytes } from 'node:crypto';

// The emulator's queries scan every document that their project has ever held, deleted ones included. A project for
// each test file keeps them fast, keeps workers apart, and has none of the triggers of the Functions emulator.
process.env.GCLOUD_PROJECT = `demo-test-${randomBytes(8).toString('hex')}`;
