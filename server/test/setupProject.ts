// A project for each Jest worker keeps workers apart, and away from the triggers of the Functions emulator.
process.env.GCLOUD_PROJECT = `demo-server-test-${process.env.JEST_WORKER_ID}`;
