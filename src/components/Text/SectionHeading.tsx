import { Row } from '../Layout/Flex';
import { Pill } from '../Status/Pill';
import { AppText } from './AppText';

type Props = { title: string; count?: number };

export const SectionHeading = ({ title, count }: Props) => (
  <Row>
    <AppText role="heading" variant="section">
      {title}
    </AppText>
    {count !== undefined && <Pill label={String(count)} tone="primary" />}
  </Row>
);
