import { AddAddressScreen } from './AddAddressScreen';
import { AddProductScreen } from './AddProductScreen';
import { AddressesScreen } from './AddressesScreen';
import { CartScreen } from './CartScreen';
import { CatalogScreen } from './CatalogScreen';
import { EditAddressScreen } from './EditAddressScreen';
import { EditProductScreen } from './EditProductScreen';
import { ManageProductsScreen } from './ManageProductsScreen';
import { ProductScreen } from './ProductScreen';

export type Params = {
  Catalog: { providerId: string };
  Product: { id: string };
  Cart: undefined;
  ManageProducts: undefined;
  AddProduct: undefined;
  EditProduct: { id: string };
  Addresses: undefined;
  AddAddress: undefined;
  EditAddress: { id: string };
};

export const stackScreens = {
  Catalog: CatalogScreen,
  Product: ProductScreen,
  Cart: CartScreen,
  ManageProducts: ManageProductsScreen,
  AddProduct: AddProductScreen,
  EditProduct: EditProductScreen,
  Addresses: AddressesScreen,
  AddAddress: AddAddressScreen,
  EditAddress: EditAddressScreen,
};
