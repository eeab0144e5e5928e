declare module "magvar" {
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;
  /** The declination in degrees, east positive. */
  export function magvar(lat: number, lon: number, heightKm: number, when: Date): number;
}
