import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { Chip } from '../../../components/Form/Chip';
import { Icon } from '../../../components/Icon/Icon';
import { Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { MINUTE_MS } from '../../../domain/time/units';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useStyles } from '../../../hooks/useStyles';
import { useSunTimes } from '../../../hooks/useSunTimes';
import type { Localizer } from '../../../i18n/localizer';
import type { SunEvents } from '../../../types/sunTimes';
import type { Instant } from '../../../types/time';
import { createStyles } from './SunRow.styles';

const describeSunEvents = (events: SunEvents, { t, formatTime }: Localizer) => {
  if (events.state !== 'normal') {
    return [
      {
        icon: events.state === 'polarDay' ? Sun : Moon,
        text: t(`today.sun.${events.state}`),
      },
    ];
  }
  const { sunrise, sunset } = events;
  const formatNearestMinute = (instant: Instant) =>
    formatTime(instant + MINUTE_MS / 2);
  return [
    {
      icon: Sunrise,
      text:
        sunrise === null
          ? t('today.sun.noSunrise')
          : t('today.sun.sunrise', { time: formatNearestMinute(sunrise) }),
    },
    {
      icon: Sunset,
      text:
        sunset === null
          ? t('today.sun.noSunset')
          : t('today.sun.sunset', { time: formatNearestMinute(sunset) }),
    },
  ];
};

export const SunRow = () => {
  const styles = useStyles(createStyles);
  const localizer = useLocalizer();
  const { sunTimes, needsPermission, enableLocation } = useSunTimes();
  if (needsPermission) {
    return (
      <Chip
        icon={MapPin}
        label={localizer.t('today.sun.enable')}
        onPress={enableLocation}
      />
    );
  }
  if (!sunTimes) {
    return null;
  }
  return (
    <Row wraps style={styles.row}>
      {describeSunEvents(sunTimes, localizer).map(({ icon, text }) => (
        <Row key={text} style={styles.event}>
          <Icon icon={icon} color="warning" />
          <AppText variant="label">{text}</AppText>
        </Row>
      ))}
    </Row>
  );
};
