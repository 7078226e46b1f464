import { createHash } from 'node:crypto';
import { LOOPBACK_HOST } from '../../devApi';
import { startFaultProxy, type Fault } from '../faultProxy';
import { startCallableServer } from './callableServer';
import {
  countDefects,
  createOperations,
  createUserWorkloads,
  type Defects,
  type UserWorkload,
  type Workload,
} from './faultWorkload';
import { createSimulatedPhone } from './simulatedPhone';

const DROP_REQUEST_RATE = 0.15;
const DROP_RESPONSE_RATE = 0.15;
const RESTART_RATE = 0.15;

/** A user writes ahead of the network by up to this many entries. */
const MAX_QUEUE_LENGTH = 3;

/** Returns a generator of numbers in [0, 1) that depends only on `seed`. */
function createRandom(seed: string): () => number {
  let callCount = 0;
  return () => createHash('sha256').update(`${seed}:${callCount++}`).digest().readUInt32BE() / 2 ** 32;
}

/** Sends `workload` through a proxy that drops requests and responses, restarts the apps meanwhile, and checks the result. */
export async function runWithFaults(workload: Workload, seed: number) {
  const faults = { requestCount: 0, dropRequest: 0, dropResponse: 0, restartCount: 0 };
  const getNetworkRandom = createRandom(`${seed}:network`);

  function selectFault(): Fault | undefined {
    const value = getNetworkRandom();
    faults.requestCount += 1;
    if (value >= DROP_REQUEST_RATE + DROP_RESPONSE_RATE) return undefined;
    const fault = value < DROP_REQUEST_RATE ? 'dropRequest' : 'dropResponse';
    faults[fault] += 1;
    return fault;
  }

  const userWorkloads = await createUserWorkloads(workload);
  const server = await startCallableServer();
  const proxy = await startFaultProxy(server.port, selectFault);

  async function runUserWorkload(userWorkload: UserWorkload, userIndex: number) {
    const phone = createSimulatedPhone(`http://${LOOPBACK_HOST}:${proxy.port}`, userWorkload.user.id);
    const getRestartRandom = createRandom(`${seed}:${userIndex}`);
    for (const operation of await createOperations(userWorkload)) {
      phone.enqueue(operation);
      await phone.waitForQueueLength(MAX_QUEUE_LENGTH - 1);
      if (getRestartRandom() < RESTART_RATE) {
        faults.restartCount += 1;
        phone.restart();
      }
    }
    await phone.waitForQueueLength(0);
    phone.stop();
  }

  try {
    await Promise.all(userWorkloads.map(runUserWorkload));
  } finally {
    proxy.stop();
    server.stop();
  }

  const defectsByUser = await Promise.all(userWorkloads.map(countDefects));
  const sumDefects = (field: keyof Defects) => defectsByUser.reduce((sum, defects) => sum + defects[field], 0);
  const defects: Defects = {
    lostCount: sumDefects('lostCount'),
    duplicatedCount: sumDefects('duplicatedCount'),
    reorderedCount: sumDefects('reorderedCount'),
    doubleChargedCount: sumDefects('doubleChargedCount'),
  };
  return { faults, defects };
}
