import { Linking, StyleSheet } from 'react-native';

import { Button } from '@/Components/Common/Button';
import { Row } from '@/Components/Common/Stack';
import { useAdapters } from '@/hooks/useAdapters';

import { RestoreButton } from './RestoreButton';

export function PlanLinks() {
  const { apiUrl } = useAdapters();
  return (
    <Row wraps style={styles.links}>
      <RestoreButton variant="link" />
      <Button label="Terms" variant="link" onPress={() => Linking.openURL(`${apiUrl}/terms`)} />
      <Button label="Privacy" variant="link" onPress={() => Linking.openURL(`${apiUrl}/privacy`)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', rowGap: 0 },
});
