import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { addGear } from '../shared/navigation';

export const NoGear = ({ packId, ...words }) => (
  <EmptyState {...words}>
    <Button kind="primary" icon="plus" title="Choose gear" onPress={() => addGear(packId)} />
  </EmptyState>
);
