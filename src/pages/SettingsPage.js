import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { askToConfirm } from '@/components/dialogs';
import { Field } from '@/components/Field';
import { showToast } from '@/components/overlays';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { Heading, Text } from '@/components/Text';
import { formatTotal } from '@/src/format/units';
import { planner } from '@/src/store/planner';
import { ThresholdsForm } from './forms/schemas';
import { useForm } from './forms/useForm';
import { useLeaveGuard } from './forms/useLeaveGuard';
import { goBack, goHome } from './shared/navigation';
import { useSettings } from './shared/useRecords';

const UNIT_OPTIONS = [
  { value: 'g', title: 'Grams only' },
  { value: 'g_kg_lb', title: 'Grams with kg and lb' },
].map((option) => ({ ...option, detail: formatTotal(4500, option.value) }));

const asTyped = ({ ultralightMaxGrams, lightweightMaxGrams }) => ({
  ultralightMaxGrams: String(ultralightMaxGrams),
  lightweightMaxGrams: String(lightweightMaxGrams),
});

export function SettingsPage() {
  const settings = useSettings();
  const form = useForm(ThresholdsForm, asTyped(settings));
  const { leave } = useLeaveGuard(form.isDirty);

  const saveLimits = () =>
    form.submit(async (limits) => {
      if (!(await planner.updateSettings(limits))) return;
      form.reset(asTyped(limits));
      showToast('Limits saved');
    });

  const askToDeleteAll = () =>
    askToConfirm({
      title: 'Delete all data?',
      message:
        'Every pack, all your gear and these settings will be deleted. This cannot be undone.',
      confirm: 'Delete everything',
      onConfirm: async () => {
        if (await planner.deleteAllData()) leave(goHome);
      },
    });

  return (
    <Screen
      title="Settings"
      onBack={goBack}
      actions={
        <Button kind="barPrimary" title="Save" disabled={!form.isDirty} onPress={saveLimits} />
      }
    >
      <ScrollPage>
        <Choice
          label="Display unit"
          options={UNIT_OPTIONS}
          value={settings.unitMode}
          onChange={(unitMode) => planner.updateSettings({ unitMode })}
        />
        <Panel>
          <Heading>Weight classes</Heading>
          <Text variant="small" tone="muted">
            The most base weight in each class. Anything heavier is Standard Expedition.
          </Text>
          <Field
            label="Ultralight limit, in grams"
            inputMode="numeric"
            onSubmitEditing={saveLimits}
            {...form.field('ultralightMaxGrams')}
          />
          <Field
            label="Lightweight limit, in grams"
            inputMode="numeric"
            onSubmitEditing={saveLimits}
            {...form.field('lightweightMaxGrams')}
          />
        </Panel>
        <Button kind="danger" title="Delete all data" onPress={askToDeleteAll} />
      </ScrollPage>
    </Screen>
  );
}
