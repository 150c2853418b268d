/** The phone's copy of the server's data, as far as the sync needs to know it. */
export interface ServerCopy {
  pullProfile(): Promise<void>;
  /** Resolves once the server's present copy of every trip in use is on disk. */
  pullTrips(): Promise<void>;
  /** Makes a long pull look at the list again, so that news of the running trip does not wait for its end. */
  expectNews(): void;
  /** Whether the server has a trip of this driver's in progress, whatever the outbox holds. */
  hasRunningTrip(): boolean;
  /** Notes the time of a pull that went through to its end. */
  markSynced(): void;
}
