import { dashboardRoute } from '@dms/domain/reports';
import { orderRoutes } from '@dms/domain/orders';
import { invoiceRoutes } from '@dms/domain/receivables';
import { stockRoutes } from '@dms/domain/stock';
import { uploadRoutes } from '@dms/domain/uploads';
import { Client } from '../../src/client';
import { rupees, type Network } from './network';
import { pdfOf, submitKyc, uploadAs } from './papers';

/** Gives a company some trade and a KYC file, and a way to read them back from any server that should hold them. */
export async function withHistory(network: Network) {
  await network.addProduct('अगरबत्ती', { stock: 5 });
  await network.distributor.pay(await network.delivered({ soap: 5, अगरबत्ती: 2 }), rupees(120));
  const shop = await network.addPartner('retailer', { kycVerified: false });
  const licence = await uploadAs(shop, pdfOf(200_000));
  await submitKyc(shop, { docs: [{ type: 'gstCertificate', uploadId: licence.id }] });
  return async (url: string) => {
    const seller = new Client(url, network.distributor.token);
    return {
      orders: await seller.all(orderRoutes.list, {}),
      invoices: await seller.all(invoiceRoutes.list, {}),
      stock: await seller.all(stockRoutes.list, {}),
      dashboard: await seller.call(dashboardRoute, {}),
      licence: (await new Client(url, shop.token).download(uploadRoutes.download, licence)).toString(),
    };
  };
}
