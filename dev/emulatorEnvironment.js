const { emulators } = require('../firebase.dev.json');

/** Environment variables that keep firebase-admin and the Firebase CLI on the local emulators. */
module.exports = {
  GCLOUD_PROJECT: 'demo-nearlight',
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${emulators.firestore.port}`,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${emulators.auth.port}`,
  METADATA_SERVER_DETECTION: 'none',
};
