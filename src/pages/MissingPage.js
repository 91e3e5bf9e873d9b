import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { goHome } from './shared/navigation';

export const MissingPage = ({ what = 'page' }) => (
  <Screen title="Not found">
    <EmptyState
      icon="pack"
      title={`This ${what} is gone`}
      message="It was deleted, or the link is wrong."
    >
      <Button kind="primary" title="Go to my packs" onPress={goHome} />
    </EmptyState>
  </Screen>
);
