export { CatalogAhead, useTerritoryCopy } from './ahead';
export { useShopfront, type Shopfront } from './shopfront';
export { syncedCopy, useCopy } from './synced';
