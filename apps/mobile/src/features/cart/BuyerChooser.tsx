import { orgRoutes } from '@dms/domain/accounts';
import { mdiStoreOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { useMe, useParams, useStored } from '../../platform';
import { Button, EmptyState, Inline, OptionsDialog, RecordPickerDialog, Screen } from '../../ui';
import { useTerritoryCopy } from '../pricing';
import { useText } from './strings';

const useLastBuyerId = () => useStored<string | null>('lastBuyerId', null);

/** Whom the user is ordering for: the screen's buyer, else itself. The company's people carry on with their last one. */
export function useBuyerId(): string | undefined {
  const { orgId, org } = useMe();
  const [last] = useLastBuyerId();
  return useParams<'Cart'>().buyerOrgId ?? (org.type === 'company' ? (last ?? undefined) : orgId);
}

interface PickerProps {
  title: string;
  onPick(buyerOrgId: string): void;
  onClose(): void;
}

/** From the copy on the device, since a rep often has no signal. */
function ShopPicker(props: PickerProps) {
  const { data: shops = [], refetch } = useTerritoryCopy().shops;
  // A shop may have been approved since the copy was taken.
  useEffect(() => void refetch(), [refetch]);
  return <OptionsDialog {...props} options={shops.map(({ id, name }) => ({ value: id, label: name }))} />;
}

function BuyerPicker({ onPick, ...props }: PickerProps) {
  return (
    <RecordPickerDialog
      {...props}
      route={orgRoutes.list}
      request={{ parentOrgId: useMe().orgId }}
      optionOf={({ id, name }) => ({ value: id, label: name })}
      onPick={({ id }) => onPick(id)}
    />
  );
}

/** Lets a rep or a seller order on a buyer's behalf. */
export function BuyerChooser({ name, opener }: { name?: string; opener?: Ref<{ open(): void }> }) {
  const t = useText();
  const navigation = useNavigation<{ setParams(params: Screens['Cart']): void }>();
  const { role, orgId, org } = useMe();
  const buyerOrgId = useBuyerId();
  const [, remember] = useLastBuyerId();
  const [isOpen, setOpen] = useState(false);
  useImperativeHandle(opener, () => ({ open: () => setOpen(true) }));
  if (role === 'retailer') return null;

  const buysToo = org.type !== 'company';
  const isForOther = buyerOrgId !== undefined && buyerOrgId !== orgId;
  const Picker = role === 'salesRep' ? ShopPicker : BuyerPicker;
  function choose(id: string) {
    remember(id);
    navigation.setParams({ buyerOrgId: id });
  }
  return (
    <Inline wrap>
      <Button
        kind={buyerOrgId ? 'outlined' : 'next'}
        icon={mdiStoreOutline}
        label={isForOther && name ? t('orderingFor', { name }) : t(buysToo ? 'orderForBuyer' : 'chooseBuyer')}
        onPress={() => setOpen(true)}
      />
      {isForOther && buysToo && <Button kind="text" label={t('orderForSelf')} onPress={() => choose(orgId)} />}
      {isOpen && <Picker title={t('chooseBuyer')} onPick={choose} onClose={() => setOpen(false)} />}
    </Inline>
  );
}

export function NoBuyerYet() {
  const t = useText();
  return (
    <Screen width="form">
      <EmptyState icon={mdiStoreOutline} title={t('whoFor')} message={t('whoForHint')} action={<BuyerChooser />} />
    </Screen>
  );
}
