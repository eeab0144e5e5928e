export { AreaLayout as default } from "../../../src/features/areas/area-layout";

/** A reloaded page still has the map to go back to. */
export const unstable_settings = { anchor: "index" };
