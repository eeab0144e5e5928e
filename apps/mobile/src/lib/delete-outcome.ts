export { refuseIfInUse } from "@outcrop/mobile/storage";
