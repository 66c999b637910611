import type { VehicleType } from "./wire/vehicle";

const MOTORBIKE = [
  "tyres",
  "brakes",
  "controls",
  "lights",
  "horn",
  "mirrors",
  "fluids",
  "chain",
  "stand",
  "helmet",
] as const;
const CAR = [
  "tyres",
  "brakes",
  "steering",
  "lights",
  "glass",
  "wipers",
  "horn",
  "leaks",
  "doors",
] as const;
const VAN = [...CAR, "load"] as const;
const TRUCK = [...VAN, "air_brakes", "wheel_nuts", "guards", "coupling"] as const;

export type InspectionCode = (typeof MOTORBIKE | typeof TRUCK)[number];

export const CHECKLISTS: Record<VehicleType, readonly InspectionCode[]> = {
  motorbike: MOTORBIKE,
  car: CAR,
  van: VAN,
  truck: TRUCK,
};

export const INSPECTION_CODES: readonly InspectionCode[] = [...new Set([...MOTORBIKE, ...TRUCK])];
