import { orgRoutes } from '@dms/domain/accounts';
import { useState } from 'react';
import { navigate, useMe, useStored } from '../../platform';
import { Button, Inline, RecordPickerDialog } from '../../ui';
import { putInCart, type CartLine } from './drafts';
import { useText } from './strings';

const useChosenBuyer = () => useStored<{ id: string; name: string } | null>('buyer', null);

/** Whom the user is ordering for. The company's people have nobody until they choose. */
export function useBuyerId(): string | undefined {
  const { orgId, org } = useMe();
  const [chosen] = useChosenBuyer();
  return chosen?.id ?? (org.type === 'company' ? undefined : orgId);
}

/** Opens the user's own cart with these lines in it, whoever was chosen before. */
export function useOrderAgain() {
  const { orgId } = useMe();
  const [, choose] = useChosenBuyer();
  return (lines: readonly CartLine[]) => {
    choose(null);
    putInCart(orgId, lines);
    navigate('Cart');
  };
}

/** Opens a buyer's cart with these lines added to it. */
export function fillCart(buyer: { id: string; name: string }, lines: readonly CartLine[]): void {
  putInCart(buyer.id, lines);
  navigate('Cart', { buyerOrgId: buyer.id });
}

/** Lets a rep or a seller order on a buyer's behalf. */
export function BuyerChooser() {
  const t = useText();
  const { role, orgId, org } = useMe();
  const [chosen, choose] = useChosenBuyer();
  const [isOpen, setOpen] = useState(false);
  if (role === 'retailer') return null;
  const buysToo = org.type !== 'company';
  return (
    <Inline wrap>
      <Button
        kind={chosen || buysToo ? 'outlined' : 'next'}
        label={chosen ? t('orderingFor', { name: chosen.name }) : t(buysToo ? 'orderForBuyer' : 'chooseBuyer')}
        onPress={() => setOpen(true)}
      />
      {chosen && buysToo && <Button kind="text" label={t('orderForSelf')} onPress={() => choose(null)} />}
      {isOpen && (
        <RecordPickerDialog
          title={t('chooseBuyer')}
          route={orgRoutes.list}
          request={role === 'salesRep' ? {} : { parentOrgId: orgId }}
          optionOf={({ id, name }) => ({ value: id, label: name })}
          onPick={({ id, name }) => {
            choose({ id, name });
            setOpen(false);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </Inline>
  );
}
