import {
  readMovePage,
  readProduct,
  readProducts,
  searchProducts,
  type FoundProduct,
  type ListedMove,
} from '@/data/products/reads';
import { usePagedRead, useRead } from '@/hooks/use-read';
import { useWorkspace } from '@/providers/contexts';

/** With nothing typed it lists the open shop's products by name. */
export function useProductSearch(typed: string) {
  const shopId = useWorkspace().shop.id;
  return usePagedRead(
    { key: ['productSearch', shopId, typed], topics: ['Product'], keepPrevious: true },
    (db, last: FoundProduct | null) => searchProducts(db, shopId, typed, last),
  );
}

export function useProduct(id: string) {
  return useRead({ key: ['product', id], topics: ['Product'] }, (db) => readProduct(db, id));
}

export function useProducts(ids: string[]) {
  return useRead({ key: ['products', ids], topics: ['Product'], keepPrevious: true }, (db) =>
    readProducts(db, ids),
  );
}

export function useStockMoves(productId: string) {
  return usePagedRead(
    { key: ['stockMoves', productId], topics: ['StockMove', 'Invoice'] },
    (db, last: ListedMove | null) => readMovePage(db, productId, last),
  );
}
