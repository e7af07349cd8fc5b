import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createAddressMutation,
  deleteAddressMutation,
  listAddressesOptions,
  updateAddressMutation,
} from './generated/@tanstack/react-query.gen';

// A cart's quote depends on where its address is.
const invalidates = ['addresses', 'orders'];

export function useAddresses() {
  return useQuery(listAddressesOptions());
}

export function useCreateAddress() {
  return useMutation({ ...createAddressMutation(), meta: { invalidates, handlesError: true } });
}

export function useUpdateAddress() {
  return useMutation({ ...updateAddressMutation(), meta: { invalidates, handlesError: true } });
}

export function useDeleteAddress() {
  return useMutation({ ...deleteAddressMutation(), meta: { invalidates } });
}
