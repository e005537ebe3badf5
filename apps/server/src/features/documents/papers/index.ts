export { receipt, statement } from './account';
export { creditNote, invoice, invoices } from './bills';
export { deliveryNote, loadSheet, pickList } from './warehouse';
