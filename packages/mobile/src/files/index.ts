export { claimStorage } from "./claim-storage";
export { openDeviceFiles } from "./device-files";
export { createQueue } from "./queue";
