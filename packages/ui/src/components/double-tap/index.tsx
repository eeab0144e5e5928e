export { acceptTap, isSecondTap, noteOtherInput } from "./tap-history";
export { isTap, TapWatcher } from "./tap-watcher";
