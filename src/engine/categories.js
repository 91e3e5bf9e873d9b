export const USUAL_COMPARTMENT = {
  Shelter: 'SpineCore',
  SleepSystem: 'BaseSleeping',
  KitchenWater: 'SpineCore',
  Essentials: 'TopPocket',
  Apparel: 'FrontOuter',
};

export const CATEGORIES = Object.keys(USUAL_COMPARTMENT);
