import { Linking, StyleSheet } from 'react-native';

import { Button } from '@/Components/Common/Button';
import { Row } from '@/Components/Common/Stack';
import { useAdapters } from '@/hooks/useAdapters';

/** A row of `children` and the links to the server's terms and privacy pages. */
export function LegalLinks({ children }) {
  const { apiUrl } = useAdapters();
  return (
    <Row wraps style={styles.links}>
      {children}
      <Button label="Terms" variant="link" onPress={() => Linking.openURL(`${apiUrl}/terms`)} />
      <Button label="Privacy" variant="link" onPress={() => Linking.openURL(`${apiUrl}/privacy`)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', rowGap: 0 },
});
