import { Row } from '../Layout/Flex';
import { AppText } from '../Text/AppText';
import { styles } from './InfoRow.styles';

export const InfoRow = ({ label, value }: { label: string; value: string }) => (
  <Row accessible gap="md" style={styles.row}>
    <AppText color="muted">{label}</AppText>
    <AppText variant="row" style={styles.value}>
      {value}
    </AppText>
  </Row>
);
