import { FlatList } from 'react-native';

/** A virtualised list of rows whose heights are known. Each row is `{ key, height, … }`. */
export function RowList({ rows, renderRow, ...props }) {
  const offsets = [0];
  for (const { height } of rows) offsets.push(offsets.at(-1) + height);
  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      getItemLayout={(_, index) => ({ index, offset: offsets[index], length: rows[index].height })}
      initialNumToRender={12}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
