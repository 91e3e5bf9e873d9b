import { createContext, use } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { addGear, goHome } from '../shared/navigation';

export const PackContext = createContext(null);

export const usePack = () => use(PackContext);

/** The frame of each of a pack's tabs. */
export function PackScreen({ action, children }) {
  const pack = usePack();
  return (
    <Screen
      title={pack.name}
      onBack={goHome}
      isAboveTabs
      actions={
        <>
          {action}
          <Button kind="bar" title="Add gear" onPress={() => addGear(pack.id)} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
