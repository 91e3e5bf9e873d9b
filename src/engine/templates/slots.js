export const gear = (name, category, suggestedGrams, quantity = 1) => ({
  name,
  category,
  suggestedGrams,
  quantity,
  consumable: false,
});

export const consumable = (...slot) => ({ ...gear(...slot), consumable: true });

export const packedIn = (compartment, slots) => slots.map((slot) => ({ ...slot, compartment }));
