import { Button } from './Button';
import { closeSheet, openSheet } from './overlays';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** A press handler that closes the sheet first. */
export const closing = (action) => () => {
  closeSheet();
  action();
};

export const askToConfirm = ({ title, message, confirm, cancel = 'Cancel', onConfirm }) =>
  openSheet(
    <Sheet role="alertdialog" title={title}>
      <Text>{message}</Text>
      <Button kind="danger" title={confirm} onPress={closing(onConfirm)} />
      <Button title={cancel} onPress={closeSheet} />
    </Sheet>,
  );

export const tell = ({ title, message }) =>
  openSheet(
    <Sheet role="alertdialog" title={title}>
      <Text>{message}</Text>
      <Button kind="primary" title="OK" onPress={closeSheet} />
    </Sheet>,
  );
