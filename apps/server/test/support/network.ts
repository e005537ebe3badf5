import { orgRoutes, sessionRoutes, userRoutes } from '@dms/domain/accounts';
import { productRoutes } from '@dms/domain/catalog';
import { businessDate, type PartnerType, type Role } from '@dms/domain/core';
import { piecesOf } from '@dms/domain/pricing';
import { schemeRoutes } from '@dms/domain/schemes';
import { deliveryRoutes } from '@dms/domain/deliveries';
import { signIn } from '../../src/client';
import { Actor, type Goods } from './actor';

/** Every user's password once set up, the admin's too. */
export const PASSWORD = 'a-good-password';

/** The settings that `Network.on` expects of a server. */
export const firstRunSettings = {
  DMS_ADMIN_PASSWORD: PASSWORD,
  DMS_COMPANY_NAME: 'Sahyadri Foods',
  DMS_COMPANY_STATE: '27',
};

export const rupees = (amount: number) => Math.round(amount * 100);

/**
 * A company with one partner at each tier and a rep, all in Maharashtra, made through the API alone. It sells `soap`
 * and `tea` at ₹100 without tax, and the distributor holds 1,000 of each.
 */
export class Network {
  admin!: Actor;
  superStockist!: Actor;
  distributor!: Actor;
  retailer!: Actor;
  rep!: Actor;
  readonly productIds: Record<string, string> = {};
  private made = 0;

  constructor(
    readonly url: string,
    readonly clock = () => new Date(),
  ) {}

  static on(url: string) {
    return new Network(url).build();
  }

  async build() {
    await this.addPeople();
    await this.addProduct('soap', { stock: 1_000 });
    await this.addProduct('tea', { stock: 1_000 });
    return this;
  }

  async addPeople() {
    this.admin = await this.signIn('admin');
    const rep = this.addUser(this.admin.orgId, 'salesRep', { login: 'rep', territory: 'Pune' });
    const chain = async () => {
      this.superStockist = await this.addPartner('superStockist', { name: 'Deccan Stockists', login: 'stockist' });
      this.distributor = await this.addPartner('distributor', { name: 'Mutha Distributors', login: 'distributor' });
      this.retailer = await this.addPartner('retailer', {
        name: 'Ganesh Kirana',
        login: 'retailer',
        territory: 'Pune',
      });
    };
    [this.rep] = await Promise.all([rep, chain()]);
    return this;
  }

  today() {
    return businessDate(this.clock());
  }

  lines(goods: Goods) {
    return Object.entries(goods).map(([sku, qty]) => ({ productId: this.productIds[sku]!, qty }));
  }

  async signIn(login: string, password = PASSWORD) {
    const { token, user } = await signIn(this.url, login, password);
    return new Actor(this, token, user.id, user.orgId, login);
  }

  async addUser(
    orgId: string,
    role: Role,
    { login = `user${++this.made}`, ...details }: { login?: string; [field: string]: unknown } = {},
  ) {
    const issued = 'issued-password';
    await this.admin.call(userRoutes.create, { orgId, role, name: login, login, password: issued, ...details });
    const actor = await this.signIn(login, issued);
    await actor.call(sessionRoutes.changePassword, { current: issued, next: PASSWORD });
    return actor;
  }

  /** Under the first partner of the tier above, with KYC approved and ₹1 crore of credit, unless `details` differ. */
  async addPartner(type: PartnerType, { login, ...details }: { login?: string; [field: string]: unknown } = {}) {
    const seller = { superStockist: this.admin, distributor: this.superStockist, retailer: this.distributor }[type];
    const org = await this.admin.call(orgRoutes.create, {
      type,
      name: `Partner ${++this.made}`,
      parentOrgId: seller.orgId,
      stateCode: '27',
      creditLimit: rupees(10_000_000),
      kycVerified: true,
      ...details,
    });
    return this.addUser(org.id, type, { login });
  }

  /** `stock` goes to the distributor. */
  async addProduct(sku: string, { stock = 0, ...details }: { stock?: number; [field: string]: unknown } = {}) {
    const name = sku.charAt(0).toUpperCase() + sku.slice(1);
    const product = await this.admin.call(productRoutes.create, {
      sku,
      name,
      unit: 'PCS',
      basePrice: rupees(100),
      taxRateBps: 0,
      ...details,
    });
    this.productIds[sku] = product.id;
    if (stock > 0) await this.distributor.adjust({ [sku]: stock });
    return product;
  }

  /** For every tier and running, unless `terms` differ. */
  addScheme(sku: string, terms: { type: 'percent' | 'flat' | 'buyXgetY'; [field: string]: unknown }) {
    return this.admin.call(schemeRoutes.create, {
      name: `Scheme ${++this.made}`,
      productIds: [this.productIds[sku]!],
      minQty: 1,
      startAt: '2020-01-01T00:00:00Z',
      endAt: '2090-01-01T00:00:00Z',
      orgTypes: ['superStockist', 'distributor', 'retailer'],
      ...terms,
    });
  }

  async approvedOrder(goods: Goods, buyer = this.retailer, seller = this.distributor) {
    return seller.approve(await buyer.place(goods));
  }

  /** An order sent whole, free pieces too. Gives its delivery note. */
  async dispatched(goods: Goods, buyer = this.retailer, seller = this.distributor) {
    const order = await this.approvedOrder(goods, buyer, seller);
    const lines = order.lines.map((line) => ({ productId: line.productId, qty: piecesOf(line) }));
    return { ...(await seller.call(deliveryRoutes.dispatch, { id: order.id, lines })), sent: lines };
  }

  async delivered(goods: Goods, buyer = this.retailer, seller = this.distributor) {
    const { id, sent } = await this.dispatched(goods, buyer, seller);
    return buyer.call(deliveryRoutes.receive, {
      id,
      lines: sent.map(({ productId, qty }) => ({ productId, receivedQty: qty })),
    });
  }
}
