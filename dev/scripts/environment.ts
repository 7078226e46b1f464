import emulatorEnvironment from '../emulatorEnvironment';

// Import this module before any that initializes firebase-admin.
Object.assign(process.env, emulatorEnvironment);
