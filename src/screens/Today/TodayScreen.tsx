import { MasterDetail } from '../../components/Layout/MasterDetail';
import { Page } from '../../components/Page/Page';
import { SectionHeading } from '../../components/Text/SectionHeading';
import { useIsWide } from '../../hooks/useAppWidth';
import { useLocalizer } from '../../hooks/useLocalizer';
import { CountdownList } from './components/CountdownList';
import { DueToday } from './components/DueToday';
import { MakeUpNotices } from './components/MakeUpNotices';
import { useTodayHeader } from './useTodayHeader';

/** On a phone, more rows would push the countdowns off the first screen. */
const NARROW_DUE_ROW_COUNT = 2;
const WIDE_DUE_ROW_COUNT = 6;

export const TodayScreen = () => {
  const { t } = useLocalizer();
  const headerProps = useTodayHeader();
  const isWide = useIsWide();

  if (isWide) {
    return (
      <MasterDetail
        master={
          <Page {...headerProps}>
            <MakeUpNotices />
            <DueToday maxRowCount={WIDE_DUE_ROW_COUNT} />
          </Page>
        }
        detail={null}
        defaultDetail={<CountdownList title={t('countdowns.title')} />}
      />
    );
  }
  return (
    <CountdownList
      {...headerProps}
      header={
        <>
          <MakeUpNotices />
          <DueToday maxRowCount={NARROW_DUE_ROW_COUNT} />
          <SectionHeading title={t('countdowns.title')} />
        </>
      }
    />
  );
};
