import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createPetMutation,
  deletePetMutation,
  getPetOptions,
  listPetsOptions,
  updatePetMutation,
} from './generated/@tanstack/react-query.gen';

export function usePets() {
  return useQuery(listPetsOptions());
}

export function usePet(id: string) {
  return useQuery(getPetOptions({ path: { id } }));
}

export function useCreatePet() {
  return useMutation({
    ...createPetMutation(),
    meta: { invalidates: ['pets'], handlesError: true },
  });
}

export function useUpdatePet() {
  return useMutation({
    ...updatePetMutation(),
    meta: { invalidates: ['pets', 'bookings'], handlesError: true },
  });
}

export function useDeletePet() {
  return useMutation({ ...deletePetMutation(), meta: { invalidates: ['pets'] } });
}
