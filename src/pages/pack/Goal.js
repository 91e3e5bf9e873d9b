import { useState } from 'react';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { layout, Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Total } from '@/src/components/Total';
import { formatGoalDifference } from '@/src/format/figures';
import { planner } from '@/src/store/planner';
import { GoalForm } from '../forms/schemas';
import { useForm } from '../forms/useForm';

function GoalEditor({ pack, onDone }) {
  const form = useForm(GoalForm, { goalBaseGrams: String(pack.goalBaseGrams ?? '') });

  async function store(fields) {
    if (await planner.updatePack(pack.id, fields)) onDone();
  }
  const save = () => form.submit(store);

  // The buttons come first, so that the keyboard never covers them.
  return (
    <>
      <Row style={layout.wrap}>
        <Button title="Cancel" onPress={onDone} />
        {pack.goalBaseGrams !== null && (
          <Button title="Clear goal" onPress={() => store({ goalBaseGrams: null })} />
        )}
        <Button kind="primary" title="Save goal" onPress={save} style={layout.grow} />
      </Row>
      <Field
        label="Base weight goal, in grams"
        inputMode="numeric"
        autoFocus

        onSubmitEditing={save}
        {...form.field('goalBaseGrams')}
      />
    </>
  );
}

export function Goal({ pack, base, unitMode }) {
  const [isEditing, setEditing] = useState(false);
  const goal = pack.goalBaseGrams;

  if (isEditing) return <GoalEditor pack={pack} onDone={() => setEditing(false)} />;
  if (goal === null) return <Button title="Set a goal" onPress={() => setEditing(true)} />;
  return (
    <>
      <Total label="Base weight goal" grams={goal} unitMode={unitMode} />
      <Row style={layout.spread}>
        <Text variant="figure" tone={base > goal ? 'bad' : 'good'}>
          {formatGoalDifference(base, goal)}
        </Text>
        <Button title="Edit goal" onPress={() => setEditing(true)} />
      </Row>
    </>
  );
}
