import { View } from 'react-native';
import { Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { useTheme } from '../../../hooks/useTheme';
import type { Fact } from '../../../i18n/describeAge';
import { styles } from './FigureGrid.styles';

const FIGURE_TONES = ['primary', 'violet', 'warning', 'pink'] as const;

export const FigureGrid = ({ figures }: { figures: Fact[] }) => {
  const { tones } = useTheme().colors;
  return (
    <Row wraps gap="md" style={styles.grid}>
      {figures.map(({ label, value }, index) => {
        const tone = FIGURE_TONES[index % FIGURE_TONES.length];
        return (
          <View
            key={label}
            accessible
            style={[styles.figure, { backgroundColor: tones[tone].tint }]}
          >
            <AppText
              variant="title"
              color={tone}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </AppText>
            <AppText variant="detail" color={tone} isCentered>
              {label}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
};
