import { create } from 'zustand';

/** While `isRunning` is false the app is unmounted, which stops it and keeps only its saved state. */
export const useAppProcess = create(() => ({ isRunning: true }));
