// Corrections from the mean to the true phase (Meeus, Astronomical Algorithms, chapter 49).

/**
 * `sun`, `moon` and `latitude` multiply the sun's mean anomaly, the moon's mean anomaly and the
 * moon's argument of latitude. `new`, `full` and `quarter` are sine amplitudes in days.
 */
export const PERIODIC_TERMS = [
  { sun: 0, moon: 1, latitude: 0, new: -0.4072, full: -0.40614, quarter: -0.62801 },
  { sun: 1, moon: 0, latitude: 0, new: 0.17241, full: 0.17302, quarter: 0.17172 },
  { sun: 0, moon: 2, latitude: 0, new: 0.01608, full: 0.01614, quarter: 0.00862 },
  { sun: 0, moon: 0, latitude: 2, new: 0.01039, full: 0.01043, quarter: 0.00804 },
  { sun: -1, moon: 1, latitude: 0, new: 0.00739, full: 0.00734, quarter: 0.00454 },
  { sun: 1, moon: 1, latitude: 0, new: -0.00514, full: -0.00515, quarter: -0.01183 },
  { sun: 2, moon: 0, latitude: 0, new: 0.00208, full: 0.00209, quarter: 0.00204 },
  { sun: 0, moon: 1, latitude: -2, new: -0.00111, full: -0.00111, quarter: -0.0018 },
  { sun: 0, moon: 1, latitude: 2, new: -0.00057, full: -0.00057, quarter: -0.0007 },
  { sun: 1, moon: 2, latitude: 0, new: 0.00056, full: 0.00056, quarter: 0.00027 },
  { sun: 0, moon: 3, latitude: 0, new: -0.00042, full: -0.00042, quarter: -0.0004 },
  { sun: 1, moon: 0, latitude: 2, new: 0.00042, full: 0.00042, quarter: 0.00032 },
  { sun: 1, moon: 0, latitude: -2, new: 0.00038, full: 0.00038, quarter: 0.00032 },
  { sun: -1, moon: 2, latitude: 0, new: -0.00024, full: -0.00024, quarter: -0.00034 },
  { sun: 2, moon: 1, latitude: 0, new: -0.00007, full: -0.00007, quarter: -0.00028 },
  { sun: 0, moon: 2, latitude: -2, new: 0.00004, full: 0.00004, quarter: 0.00002 },
  { sun: 3, moon: 0, latitude: 0, new: 0.00004, full: 0.00004, quarter: 0.00003 },
  { sun: 1, moon: 1, latitude: -2, new: 0.00003, full: 0.00003, quarter: 0.00003 },
  { sun: 0, moon: 2, latitude: 2, new: 0.00003, full: 0.00003, quarter: 0.00004 },
  { sun: 1, moon: 1, latitude: 2, new: -0.00003, full: -0.00003, quarter: -0.00004 },
  { sun: -1, moon: 1, latitude: 2, new: 0.00003, full: 0.00003, quarter: 0.00002 },
  { sun: -1, moon: 1, latitude: -2, new: -0.00002, full: -0.00002, quarter: -0.00002 },
  { sun: 1, moon: 3, latitude: 0, new: -0.00002, full: -0.00002, quarter: -0.00002 },
  { sun: 0, moon: 4, latitude: 0, new: 0.00002, full: 0.00002, quarter: 0 },
  { sun: -2, moon: 1, latitude: 0, new: 0, full: 0, quarter: 0.00004 },
];

/** `offset` is in degrees, `rate` in degrees per lunation and `amplitude` in days. */
export const PLANETARY_TERMS = [
  { offset: 299.77, rate: 0.107408, amplitude: 0.000325 },
  { offset: 251.88, rate: 0.016321, amplitude: 0.000165 },
  { offset: 251.83, rate: 26.651886, amplitude: 0.000164 },
  { offset: 349.42, rate: 36.412478, amplitude: 0.000126 },
  { offset: 84.66, rate: 18.206239, amplitude: 0.00011 },
  { offset: 141.74, rate: 53.303771, amplitude: 0.000062 },
  { offset: 207.14, rate: 2.453732, amplitude: 0.00006 },
  { offset: 154.84, rate: 7.30686, amplitude: 0.000056 },
  { offset: 34.52, rate: 27.261239, amplitude: 0.000047 },
  { offset: 207.19, rate: 0.121824, amplitude: 0.000042 },
  { offset: 291.34, rate: 1.844379, amplitude: 0.00004 },
  { offset: 161.72, rate: 24.198154, amplitude: 0.000037 },
  { offset: 239.56, rate: 25.513099, amplitude: 0.000035 },
  { offset: 331.55, rate: 3.592518, amplitude: 0.000023 },
];
