import { create } from 'zustand';
import { version } from '../../package.json';

export const APP_VERSION = version;

/** `isUpdateRequired` is set once the server has rejected APP_VERSION, and lasts until the app ends. */
export const useAppVersionStore = create(() => ({ isUpdateRequired: false }));
