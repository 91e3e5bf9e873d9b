import { filledCompartments } from '@/src/engine/load';
import { summaryOf } from '@/src/engine/weights';
import { formatPercent } from './figures';
import { COMPARTMENT_NAME, WEIGHT_CLASS_NAME } from './labels';
import { nameWithQuantity } from './sentences';
import { formatGrams, formatTotal } from './units';

const describe = (line) =>
  `- ${nameWithQuantity(line)}: ${formatGrams(line.mass)}${line.item.consumable ? ' (consumable)' : ''}`;

export function manifestText({ pack, lines, settings }) {
  const { total, base, weightClass, score } = summaryOf(lines, settings);

  return [
    pack.name,
    `Total: ${formatTotal(total, settings.unitMode)}`,
    `Base weight: ${formatTotal(base, settings.unitMode)}`,
    `Class: ${WEIGHT_CLASS_NAME[weightClass]}`,
    `Balance score: ${formatPercent(score)}`,
    ...filledCompartments(lines).flatMap((group) => [
      '',
      `${COMPARTMENT_NAME[group.compartment]}: ${formatTotal(group.grams, settings.unitMode)}`,
      ...group.lines.map(describe),
    ]),
    '',
  ].join('\n');
}
