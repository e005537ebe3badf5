export { never, sumsAgree } from './checks';
export { transact, type Command } from './command';
export { readerFor, system, type Caller, type Reader, type Services, type Task } from './context';
export { Download, download, storedDownload } from './download';
export { action, admit, command, preparedCommand, query, type Call, type Endpoint } from './endpoint';
export { TradeEvent } from './events';
export type { Check, Feature } from './feature';
export { audit } from './record';
export { listExport, type ExportColumn, type ListExport } from './list-export';
