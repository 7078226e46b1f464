/** What the app store knows about the age of the device's user. */
export interface AgeSignal {
  /** Can show a system prompt. Returns the upper bound of the age range, or null if there is none or it is not shared. */
  requestMaximumAge(): Promise<number | null>;
}
