export const COMPARTMENTS = ['SpineCore', 'BaseSleeping', 'FrontOuter', 'TopPocket'];

export const LOADING_ORDER = ['BaseSleeping', 'SpineCore', 'FrontOuter', 'TopPocket'];

// In hundredths of the pack's height and depth, so that every sum is a whole number.
export const POSITION = {
  SpineCore: { height: 55, lever: 10 },
  BaseSleeping: { height: 15, lever: 35 },
  FrontOuter: { height: 45, lever: 90 },
  TopPocket: { height: 90, lever: 40 },
};

export const byCompartment = (valueOf) =>
  Object.fromEntries(COMPARTMENTS.map((compartment) => [compartment, valueOf(compartment)]));
