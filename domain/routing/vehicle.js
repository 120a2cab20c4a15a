/** A typical fire engine. */
export const DEFAULT_VEHICLE = { heightM: 3.3, widthM: 2.5, weightT: 16 };

/** The least and the most that a vehicle profile takes. */
export const VEHICLE_RANGES = { heightM: [1, 6], widthM: [1, 5], weightT: [0.5, 100] };

// Limits are stored to a thousandth, so a vehicle of exactly the signed feet or tons still passes.
const ROUNDING = 0.0005;

/** Whether the vehicle keeps to a road's or gate's limits. A size that either lacks is no limit. */
export const fits = (vehicle, limits) =>
  !(
    vehicle.heightM - ROUNDING > limits.heightM ||
    vehicle.widthM - ROUNDING > limits.widthM ||
    vehicle.weightT - ROUNDING > limits.weightT
  );
