import { ScrollView, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { layout } from './Row';
import { Heading, Text } from './Text';

export const EmptyState = ({ icon, title, message, children }) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
    {icon && <Icon name={icon} tone="accentText" size={72} />}
    <Heading variant="title" style={layout.centeredText}>
      {title}
    </Heading>
    <Text tone="muted" style={styles.message}>
      {message}
    </Text>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 16 },
  message: { maxWidth: 320, marginBottom: 6, textAlign: 'center' },
});
