import { weekdayNames, weekdayOf } from '@dms/domain/field';
import { mdiMapMarkerPath, mdiTrayArrowUp } from '@mdi/js';
import { navigate, useCommonText, useFormat } from '../../platform';
import { Actions, Banner, Board, Button, EmptyState, Inline, LinesList, Loaded, Shield, Stack, Text } from '../../ui';
import { useTerritoryCopy } from '../pricing';
import { useText } from './strings';
import { isVisited, StopShield, useToday } from './useToday';

export default function TodayScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { query, stops, unsent } = useToday();
  const { isReady } = useTerritoryCopy();
  const ahead = stops.filter((stop) => !isVisited(stop));
  const visited = stops.filter(isVisited);
  const [next] = ahead;
  return (
    <Loaded query={query}>
      {({ date }) => (
        <LinesList
          query={query}
          items={[...ahead, ...visited]}
          keyOf={({ id }) => id}
          onOpen={({ id }) => navigate('Visit', { id })}
          header={
            <Stack>
              <Board
                label={`${f.phrase(weekdayNames[weekdayOf(date)])}, ${f.date(date)}`}
                value={t('visitedOf', { visited: visited.length, all: stops.length })}
                note={next && t('nextIs', { name: next.name })}
                aside={isReady && <Shield tone="good" label={t('worksOffline')} />}
              />
              {unsent > 0 && (
                <Banner
                  icon={mdiTrayArrowUp}
                  message={t('unsent', { count: unsent })}
                  action={<Button kind="text" label={t('review')} onPress={() => navigate('Drafts')} />}
                />
              )}
            </Stack>
          }
          columns={[
            { title: t('shop'), cell: ({ name }) => name },
            {
              title: t('lastOrder'),
              cell: ({ lastOrder }) => lastOrder && `${f.rupees(lastOrder.total)}, ${f.date(lastOrder.createdAt)}`,
              phone: 'footnote',
              flex: 2,
            },
            {
              title: t('suggested'),
              cell: ({ suggested }) => suggested.length > 0 && t('products', { count: suggested.length }),
              phone: 'footnote',
            },
            {
              title: t('dues'),
              align: 'right',
              cell: ({ outstanding, overdue }) => (
                <Text variant="strong" tone={overdue > 0 ? 'bad' : 'ink'}>
                  {outstanding > 0
                    ? t(overdue > 0 ? 'owesLate' : 'owes', { amount: f.rupees(outstanding) })
                    : t('noDues')}
                </Text>
              ),
            },
            { title: common('status'), cell: (stop) => <StopShield stop={stop} />, phone: 'status', width: 170 },
          ]}
          whenEmpty={
            <EmptyState
              icon={mdiMapMarkerPath}
              title={t('noBeat')}
              message={t('noBeatHint')}
              action={<Button label={t('planBeats')} onPress={() => navigate('Beats')} />}
            />
          }
          after={
            <Inline wrap>
              <Button label={t('anotherShop')} onPress={() => navigate('Catalog')} />
              <Button label={t('proposeShop')} onPress={() => navigate('ProposeShop')} />
            </Inline>
          }
          footer={
            (next || unsent > 0) && (
              <Actions>
                {next ? (
                  <Button kind="next" label={t('startNext')} onPress={() => navigate('Visit', { id: next.id })} />
                ) : (
                  <Button kind="next" label={t('sendDrafts')} onPress={() => navigate('Drafts')} />
                )}
              </Actions>
            )
          }
        />
      )}
    </Loaded>
  );
}
