export const COMPARTMENT_NAME = {
  SpineCore: 'Spine Core',
  BaseSleeping: 'Base Sleeping',
  FrontOuter: 'Front Outer',
  TopPocket: 'Top Pocket',
};

export const COMPARTMENT_PURPOSE = {
  SpineCore: 'Dense things, close to your back: food, water, tent.',
  BaseSleeping: 'Light, bulky things you need only in camp: sleeping bag, pad.',
  FrontOuter: 'Layers and wet things you reach for on the move.',
  TopPocket: 'Small things you need fast: map, headlamp, first aid.',
};

export const CATEGORY_NAME = {
  Shelter: 'Shelter',
  SleepSystem: 'Sleep System',
  KitchenWater: 'Kitchen & Water',
  Essentials: 'Essentials',
  Apparel: 'Apparel',
};

export const WEIGHT_CLASS_NAME = {
  Ultralight: 'Ultralight',
  Lightweight: 'Lightweight',
  StandardExpedition: 'Standard Expedition',
};

export const TORQUE_WARNING = 'Heavy gear far from back';
