/** A write failed because the device has no free space. */
export class DiskFullError extends Error {
  constructor(options?: ErrorOptions) {
    super("No space left on the device", options);
    this.name = "DiskFullError";
  }
}
