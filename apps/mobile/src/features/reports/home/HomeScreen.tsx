import { dashboardRoute } from '@dms/domain/reports';
import { useRead, useStored } from '../../../platform';
import { Columns, Loaded, Screen, Stack, useIsWide } from '../../../ui';
import { FirstRunChecklist } from '../../sheets';
import { Headline } from './Headline';
import { Standing } from './Standing';
import { Trend } from './Trend';
import { WaitingWork } from './WaitingWork';

export default function HomeScreen() {
  const [days, setDays] = useStored('home/days', 30);
  const query = useRead(dashboardRoute, { days }, { keepPrevious: true });
  const wide = useIsWide();
  return (
    <Loaded query={query}>
      {(figures) => (
        <Screen query={query}>
          <FirstRunChecklist />
          <Columns min={320} gap="lg">
            <Stack gap="lg">
              <Headline figures={figures} />
              <WaitingWork waiting={figures.waiting} />
              {!wide && <Standing figures={figures} />}
            </Stack>
            <Stack gap="lg">
              <Trend figures={figures} days={days} onDays={setDays} />
              {wide && <Standing figures={figures} />}
            </Stack>
          </Columns>
        </Screen>
      )}
    </Loaded>
  );
}
